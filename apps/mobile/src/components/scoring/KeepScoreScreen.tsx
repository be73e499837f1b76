import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import { useCallback } from "react";

import type { StackScreenProps } from "../../navigation/routes";
import { useGame } from "../../queries/gameQueries";
import { Screen, StackHeader } from "../common";
import { EditDetailsButton, GameLoader } from "../game";
import { ShotLogger } from "./ShotLogger";

export function KeepScoreScreen({ route, navigation }: StackScreenProps<"KeepScore">) {
  const { t } = useTranslation("scoring");
  const { gameId } = route.params;
  const status = useGame(gameId).data?.status;
  const isClosed = status === "final" || status === "abandoned";

  // Tonight shows the result, whether this device or another finished the game.
  useFocusEffect(
    useCallback(() => {
      if (isClosed) navigation.popTo("Tabs", { screen: "Tonight" });
    }, [isClosed, navigation]),
  );

  return (
    <Screen width="wide">
      <StackHeader title={t("title")} trailing={<EditDetailsButton gameId={gameId} />} />
      <GameLoader gameId={gameId}>{(game) => <ShotLogger game={game} />}</GameLoader>
    </Screen>
  );
}
