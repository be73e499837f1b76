import { EMPTY_GAME_COUNTS, type GameCounts, type GameSummary } from "@shotstone/domain";

import { GAME_COUNT_SUMS, GAME_SUMMARY_SELECTION } from "../store/gameSummaryColumns";
import type { LocalStore } from "../store/localStore";
import { buildGameCondition, type GameFilter, type SqlCondition } from "./gameFilter";

// SQLite reads a negative LIMIT as none.
const NO_LIMIT = -1;

/** Returns the games that meet the condition, newest first. */
export function listGameSummaries(
  store: LocalStore,
  { sql, parameters }: SqlCondition,
  limit = NO_LIMIT,
): Promise<GameSummary[]> {
  return store.database.queryRows<GameSummary>(
    `SELECT ${GAME_SUMMARY_SELECTION} FROM game_summaries
     WHERE ${sql} ORDER BY started_at DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
}

/** Returns the newest `limit` final games that match `filter`, newest first. */
export function listLatestGames(
  store: LocalStore,
  filter: GameFilter,
  limit: number,
): Promise<GameSummary[]> {
  return listGameSummaries(store, buildGameCondition(filter), limit);
}

export async function sumGames(store: LocalStore, filter: GameFilter): Promise<GameCounts> {
  const { sql, parameters } = buildGameCondition(filter);
  const [counts] = await store.database.queryRows<GameCounts>(
    `SELECT ${GAME_COUNT_SUMS} FROM game_summaries WHERE ${sql}`,
    parameters,
  );
  return counts ?? EMPTY_GAME_COUNTS;
}
