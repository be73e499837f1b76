import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import Flag from "lucide-react-native/icons/flag";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Undo2 from "lucide-react-native/icons/undo-2";
import { Pressable, View } from "react-native";

import { useFontScale } from "../../theme";
import { Button, Icon, type IconComponent, Text } from "../common";
import { MAX_CHOICE_FONT_SCALE } from "./ChoiceButton";
import type { Scoring } from "./useScoring";

/** Without a flex basis, Yoga measures a row of growing buttons as wide as its parent. */
const BUTTON_GROUP_WIDTH = 168;

type ToolbarButtonProps = {
  icon: IconComponent;
  label: string;
  accessibilityLabel: string;
  isDisabled?: boolean;
  onPress: () => void;
};

function ToolbarButton({
  icon,
  label,
  accessibilityLabel,
  isDisabled = false,
  onPress,
}: ToolbarButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-14 min-w-11 grow items-center justify-center gap-0.5 p-1 active:opacity-60 ${isDisabled ? "opacity-40" : ""}`}
    >
      <Icon icon={icon} color="text" />
      <Text
        variant="caption"
        weight="medium"
        color="text"
        maxFontSizeMultiplier={MAX_CHOICE_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Every action besides the three taps, in one row at the bottom so that a thumb reaches it. */
export function ScoringToolbar({ gameId, scoring }: { gameId: string; scoring: Scoring }) {
  const { t } = useTranslation(["scoring", "game", "common"]);
  const navigation = useNavigation();
  const flexBasis = BUTTON_GROUP_WIDTH * useFontScale();

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <View
        className="shrink grow flex-row rounded-button border border-border bg-surface px-1"
        style={{ flexBasis }}
      >
        <ToolbarButton
          icon={Undo2}
          label={t("undo.shortAction")}
          accessibilityLabel={t("undo.action")}
          isDisabled={!scoring.canUndo}
          onPress={scoring.undoLastAction}
        />
        <ToolbarButton
          icon={ListOrdered}
          label={t("common:actions.edit")}
          accessibilityLabel={t("edit.title")}
          onPress={() => navigation.navigate("EditGame", { gameId })}
        />
        <ToolbarButton
          icon={Flag}
          label={t("finish.shortAction")}
          accessibilityLabel={t("game:finish.action")}
          onPress={() => scoring.openPrompt("finish")}
        />
      </View>
      <Button
        label={t("endScore.action")}
        onPress={() => scoring.openPrompt("endScore")}
        className="grow"
      />
    </View>
  );
}
