import { useTranslation } from "@shotstone/i18n";

import type { StackScreenProps } from "../../navigation/routes";
import { useGame } from "../../queries/gameQueries";
import { Screen, StackHeader } from "../common";
import { GameLoader } from "../game";
import { RecapActions } from "./RecapActions";
import { RecapContent } from "./RecapContent";

export function RecapScreen({ route, navigation }: StackScreenProps<"Recap">) {
  const { t } = useTranslation("recap");
  const { gameId } = route.params;
  const { data: game } = useGame(gameId);

  return (
    <Screen width="wide">
      <StackHeader title={t("title")} trailing={game && <RecapActions game={game} />} />
      <GameLoader gameId={gameId}>
        {(loadedGame) => <RecapContent game={loadedGame} onDeleted={navigation.goBack} />}
      </GameLoader>
    </Screen>
  );
}
