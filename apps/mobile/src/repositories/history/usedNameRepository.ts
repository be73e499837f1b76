import type { LocalStore } from "../store/localStore";

/** The details that repeat from game to game. Each is also a `game_summaries` column. */
export type UsedNameField = "opponent" | "event" | "club" | "team";

/** Returns the distinct values of `field` in final games, the most recently played first. */
export async function listUsedNames(store: LocalStore, field: UsedNameField): Promise<string[]> {
  const rows = await store.database.queryRows<{ name: string }>(
    `SELECT ${field} AS name FROM game_summaries WHERE status = 'final' AND ${field} IS NOT NULL
     GROUP BY name ORDER BY MAX(started_at) DESC`,
  );
  return rows.map((row) => row.name);
}
