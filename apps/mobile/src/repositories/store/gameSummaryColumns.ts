import { GAME_COUNT_KEYS, type GameSummary } from "@shotstone/domain";

export const GAME_SUMMARY_KEYS = [
  "id",
  "status",
  "result",
  "startedAt",
  "finishedAt",
  "scoringDeviceId",
  "gameFormat",
  "hammerFirstEnd",
  "seasonId",
  "leagueId",
  "position",
  "opponent",
  "event",
  "club",
  "team",
  ...GAME_COUNT_KEYS,
] as const satisfies (keyof GameSummary)[];

/** Returns the `game_summaries` column that holds `key`: `startedAt` is in `started_at`. */
export function getColumnName(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** A select list whose rows are `GameSummary` values. */
export const GAME_SUMMARY_SELECTION = GAME_SUMMARY_KEYS.map(
  (key) => `${getColumnName(key)} AS ${key}`,
).join(", ");

/** A select list whose rows are `GameCounts` values, summed over the selected games. */
export const GAME_COUNT_SUMS = GAME_COUNT_KEYS.map(
  (key) => `IFNULL(SUM(${getColumnName(key)}), 0) AS ${key}`,
).join(", ");
