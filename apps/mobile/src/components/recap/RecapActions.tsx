import { useNavigation } from "@react-navigation/native";
import type { Game } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";

import { IconButton } from "../common";

export function RecapActions({ game }: { game: Game }) {
  const { t } = useTranslation(["game", "common"]);
  const navigation = useNavigation();
  const gameId = game.id;

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t("editDetails")}
        onPress={() => navigation.navigate("GameDetails", { gameId })}
      />
      <IconButton
        icon={Share}
        label={t("common:actions.share")}
        onPress={() => navigation.navigate("Share", { gameId })}
      />
    </>
  );
}
