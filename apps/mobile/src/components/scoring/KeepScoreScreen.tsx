import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import Pencil from "lucide-react-native/icons/pencil";
import { useCallback } from "react";

import type { StackScreenProps } from "../../navigation/routes";
import { useGame } from "../../queries/gameQueries";
import { IconButton, Screen, StackHeader } from "../common";
import { GameLoader } from "../game";
import { ShotLogger } from "./ShotLogger";

export function KeepScoreScreen({ route, navigation }: StackScreenProps<"KeepScore">) {
  const { t } = useTranslation(["scoring", "game"]);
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
      <StackHeader
        title={t("title")}
        trailing={
          <IconButton
            icon={Pencil}
            label={t("game:editDetails")}
            onPress={() => navigation.navigate("GameDetails", { gameId })}
          />
        }
      />
      <GameLoader gameId={gameId}>{(game) => <ShotLogger game={game} />}</GameLoader>
    </Screen>
  );
}
