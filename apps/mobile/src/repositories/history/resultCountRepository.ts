import { getMonthBounds, type ResultCounts } from "@shotstone/domain";

import type { LocalStore } from "../store/localStore";
import { buildGameCondition, type GameFilter } from "./gameFilter";

type ResultRow = ResultCounts & { groupKey: string };

const RESULT_SUMS = "SUM(wins) AS wins, SUM(losses) AS losses, SUM(ties) AS ties";

function indexByGroupKey(rows: ResultRow[]): Record<string, ResultCounts> {
  return Object.fromEntries(rows.map(({ groupKey, ...results }) => [groupKey, results]));
}

/** `months` are local `YYYY-MM` months. A month without a matching game is left out. */
export async function sumResultsByMonth(
  store: LocalStore,
  filter: GameFilter,
  months: string[],
): Promise<Record<string, ResultCounts>> {
  const { sql, parameters } = buildGameCondition(filter);
  const ranges = months.map((month) => ({ month, ...getMonthBounds(month) }));
  // CROSS JOIN fixes the join order, so each month is one index range instead of a table scan.
  const rows = await store.database.queryRows<ResultRow>(
    `SELECT value ->> '$.month' AS groupKey, ${RESULT_SUMS}
     FROM json_each(?) CROSS JOIN game_summaries
     WHERE ${sql} AND started_at >= value ->> '$.start' AND started_at < value ->> '$.end'
     GROUP BY groupKey`,
    [JSON.stringify(ranges), ...parameters],
  );
  return indexByGroupKey(rows);
}

/** Keyed by season id or league id. A season or league without a final game is left out. */
export async function sumResultsBySeasonAndLeague(
  store: LocalStore,
): Promise<Record<string, ResultCounts>> {
  const rows = await store.database.queryRows<ResultRow>(
    `SELECT season_id AS groupKey, ${RESULT_SUMS} FROM game_summaries
     WHERE status = 'final' AND season_id IS NOT NULL GROUP BY season_id
     UNION ALL
     SELECT league_id, ${RESULT_SUMS} FROM game_summaries
     WHERE status = 'final' AND league_id IS NOT NULL GROUP BY league_id`,
  );
  return indexByGroupKey(rows);
}
