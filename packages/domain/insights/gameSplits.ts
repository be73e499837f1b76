import { GAME_FORMATS, type GameFormat } from "../game/gameRecord";
import { SIDES, type Side } from "../game/side";
import { POSITIONS, type Position } from "../gameDetails/gameDetailsRecord";
import { countGames, type GameCounts, sumGameCounts } from "../statistics/gameCounts";
import type { GameSummary } from "../statistics/gameSummary";

type SplitKey = "gameFormat" | "position" | "hammerFirstEnd";

/** The summed counts of the games that share a format, a position and a first hammer. They may be zero. */
export type GameTotals = GameCounts & Pick<GameSummary, SplitKey>;

/** The summed counts of the games that have `value`. There is at least one such game. */
export type GameSplit<Value> = { value: Value; counts: GameCounts };

function splitTotals<Value>(
  totalsList: GameTotals[],
  key: SplitKey,
  values: readonly Value[],
): GameSplit<Value>[] {
  return values
    .map((value) => ({
      value,
      counts: sumGameCounts(totalsList.filter((totals) => totals[key] === value)),
    }))
    .filter(({ counts }) => countGames(counts) > 0);
}

export function splitByFirstHammer(totalsList: GameTotals[]): GameSplit<Side>[] {
  return splitTotals(totalsList, "hammerFirstEnd", SIDES);
}

/** Omits the games that have no position. */
export function splitByPosition(totalsList: GameTotals[]): GameSplit<Position>[] {
  return splitTotals(totalsList, "position", POSITIONS);
}

/** Returns the formats to choose between, which is none unless `totalsList` has games of each. */
export function listFormatOptions(totalsList: GameTotals[]): readonly GameFormat[] {
  const formatSplits = splitTotals(totalsList, "gameFormat", GAME_FORMATS);
  return formatSplits.length === GAME_FORMATS.length ? GAME_FORMATS : [];
}
