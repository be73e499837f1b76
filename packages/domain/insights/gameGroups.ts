import { GAME_FORMATS, type GameFormat } from "../game/gameRecord";
import { SIDES, type Side } from "../game/side";
import { POSITIONS, type Position } from "../gameDetails/gameDetailsRecord";
import { countGames, type GameCounts, sumGameCounts } from "../statistics/gameCounts";
import type { GameSummary } from "../statistics/gameSummary";

type GroupKey = "gameFormat" | "position" | "hammerFirstEnd";

/** The summed counts of the games that share a format, a position and a first hammer. They may be zero. */
export type GameGroup = GameCounts & Pick<GameSummary, GroupKey>;

/** The summed counts of the games that have `value`. There is at least one such game. */
export type GameSplit<Value> = { value: Value; counts: GameCounts };

function splitGroups<Value>(
  groups: GameGroup[],
  key: GroupKey,
  values: readonly Value[],
): GameSplit<Value>[] {
  return values
    .map((value) => ({
      value,
      counts: sumGameCounts(groups.filter((group) => group[key] === value)),
    }))
    .filter(({ counts }) => countGames(counts) > 0);
}

export function splitByFirstHammer(groups: GameGroup[]): GameSplit<Side>[] {
  return splitGroups(groups, "hammerFirstEnd", SIDES);
}

/** Omits the games that have no position. */
export function splitByPosition(groups: GameGroup[]): GameSplit<Position>[] {
  return splitGroups(groups, "position", POSITIONS);
}

/** Returns the formats to choose between, which is none unless `groups` has games of each. */
export function listFormatOptions(groups: GameGroup[]): readonly GameFormat[] {
  const formatSplits = splitGroups(groups, "gameFormat", GAME_FORMATS);
  return formatSplits.length === GAME_FORMATS.length ? GAME_FORMATS : [];
}
