import { useNavigation } from "@react-navigation/native";
import type { Game } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Pencil from "lucide-react-native/icons/pencil";

import { IconButton } from "../common";
import { RecapActions } from "../recap/RecapActions";
import { LastActivity } from "./LastActivity";

export function TonightActions({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const navigation = useNavigation();

  if (game.status !== "live") return <RecapActions game={game} />;
  return (
    <>
      <LastActivity game={game} />
      <IconButton
        icon={Pencil}
        label={t("editDetails")}
        onPress={() => navigation.navigate("GameDetails", { gameId: game.id })}
      />
    </>
  );
}
