import { countGames, type ResultCounts } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Pencil from "lucide-react-native/icons/pencil";
import { Pressable, View } from "react-native";

import { useFontScale } from "../../theme";
import { IconButton, Text } from "../common";
import { RecordText } from "../game";

/** Below this width, scaled with the text, the record moves under the name. */
const MIN_NAME_WIDTH = 96;

type GroupRowProps = {
  name: string;
  subtitle: string;
  /** Undefined for a season or league without games. */
  results: ResultCounts | undefined;
  onOpenCard: () => void;
  onEdit: () => void;
};

export function GroupRow({ name, subtitle, results, onOpenCard, onEdit }: GroupRowProps) {
  const { t } = useTranslation(["seasons", "games"]);
  const fontScale = useFontScale();

  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="button"
        accessibilityHint={t("openCardHint")}
        onPress={onOpenCard}
        className="min-h-16 flex-1 flex-row flex-wrap content-center items-center gap-x-3 py-2.5 pr-1 pl-4 active:opacity-60"
      >
        <View className="flex-1" style={{ minWidth: MIN_NAME_WIDTH * fontScale }}>
          <Text weight="semibold" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="secondary" size={13}>
            {subtitle}
          </Text>
        </View>
        <View className="items-end">
          {results && <RecordText results={results} size={19} weight="bold" />}
          <Text variant="caption">
            {results ? t("games:gameCount", { count: countGames(results) }) : t("noGames")}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={Pencil}
        label={t("editLabel", { name })}
        color="textSecondary"
        onPress={onEdit}
      />
    </View>
  );
}
