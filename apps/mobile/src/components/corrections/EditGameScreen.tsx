import type { Game } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import type { StackScreenProps } from "../../navigation/routes";
import { useGame } from "../../queries/gameQueries";
import { Screen, StackHeader, Text } from "../common";
import { formatScore, GameLoader } from "../game";
import { GameEditor } from "./GameEditor";

/** Keeps the effect of a correction in view while the scoreboard is scrolled away. */
function HeaderScore({ score }: Pick<Game, "score">) {
  return (
    <Text size={19} weight="bold" maxFontSizeMultiplier={1.3} className="px-3">
      {formatScore(score.us, score.them)}
    </Text>
  );
}

export function EditGameScreen({ route }: StackScreenProps<"EditGame">) {
  const { t } = useTranslation("scoring");
  const { gameId } = route.params;
  const score = useGame(gameId).data?.score;

  return (
    <Screen width="wide">
      <StackHeader title={t("edit.title")} trailing={score && <HeaderScore score={score} />} />
      <GameLoader gameId={gameId}>{(game) => <GameEditor game={game} />}</GameLoader>
    </Screen>
  );
}
