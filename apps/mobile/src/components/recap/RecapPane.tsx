import { useTranslation } from "@shotstone/i18n";

import { useGame } from "../../queries/gameQueries";
import { LayoutFrame } from "../../theme";
import { Screen } from "../common";
import { GameLoader } from "../game";
import { RecapActions } from "./RecapActions";
import { RecapContent } from "./RecapContent";

/** The recap beside the Games list on a tablet. It fills the rest of its row. */
export function RecapPane({ gameId }: { gameId: string }) {
  const { t } = useTranslation("recap");
  const { data: game } = useGame(gameId);

  return (
    <LayoutFrame>
      <Screen
        key={gameId}
        title={t("title")}
        trailing={game && <RecapActions game={game} />}
        width="wide"
      >
        <GameLoader gameId={gameId}>
          {(loadedGame) => <RecapContent game={loadedGame} />}
        </GameLoader>
      </Screen>
    </LayoutFrame>
  );
}
