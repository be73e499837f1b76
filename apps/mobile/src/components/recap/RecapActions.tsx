import { useNavigation } from "@react-navigation/native";
import type { Game } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Share from "lucide-react-native/icons/share";

import { IconButton } from "../common";
import { EditDetailsButton } from "../game";

export function RecapActions({ game }: { game: Game }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gameId = game.id;

  return (
    <>
      <EditDetailsButton gameId={gameId} />
      <IconButton
        icon={Share}
        label={t("actions.share")}
        onPress={() => navigation.navigate("Share", { gameId })}
      />
    </>
  );
}
