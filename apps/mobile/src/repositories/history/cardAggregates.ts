import {
  type CardFilter,
  type GameReferences,
  type GameTotals,
  SHOT_TYPES,
  type TrendGame,
} from "@shotstone/domain";

import { GAME_COUNT_SUMS, getColumnName } from "../store/gameSummaryColumns";
import type { LocalStore } from "../store/localStore";
import { buildGameCondition } from "./gameFilter";

const SHOT_COUNT_SQL = SHOT_TYPES.map((type) => getColumnName(`${type}Shots`)).join(" + ");
const POINTS_SQL = SHOT_TYPES.map((type) => getColumnName(`${type}Points`)).join(" + ");

type TrendRow = [startedAt: string, shotCount: number, points: number];

export function listGameTotals(store: LocalStore, filter: GameReferences): Promise<GameTotals[]> {
  const { sql, parameters } = buildGameCondition(filter);
  return store.database.queryRows<GameTotals>(
    `SELECT game_format AS gameFormat, position, hammer_first_end AS hammerFirstEnd,
            ${GAME_COUNT_SUMS}
     FROM game_totals WHERE ${sql} GROUP BY game_format, position, hammer_first_end`,
    parameters,
  );
}

/** Returns the matching games that have shots, oldest first. */
export async function listTrendGames(store: LocalStore, filter: CardFilter): Promise<TrendGame[]> {
  const { sql, parameters } = buildGameCondition(filter);
  // The rows arrive as one JSON array, because the driver's cost is per value that it converts.
  const [result] = await store.database.queryRows<{ rowsJson: string }>(
    `SELECT json_group_array(json_array(started_at, shot_count, points)) AS rowsJson
     FROM (SELECT started_at, ${SHOT_COUNT_SQL} AS shot_count, ${POINTS_SQL} AS points
           FROM game_summaries WHERE ${sql} AND shot_count > 0 ORDER BY started_at, id)`,
    parameters,
  );
  const rows: TrendRow[] = JSON.parse(result?.rowsJson ?? "[]");
  return rows.map(([startedAt, shotCount, points]) => ({ startedAt, shotCount, points }));
}
