import type { Game } from "@shotstone/domain";

import { Text } from "../common";
import { GameClocks, ScoreboardPanel, ScoreSummary } from "../game";

/** The live scoreboard without its linescore, for a screen that is too short for both. */
export function CompactScoreboard({ game }: { game: Game }) {
  return (
    <ScoreboardPanel>
      <Text variant="secondary" className="-mt-1 -mb-4 text-center">
        <GameClocks game={game} />
      </Text>
      <ScoreSummary game={game} />
    </ScoreboardPanel>
  );
}
