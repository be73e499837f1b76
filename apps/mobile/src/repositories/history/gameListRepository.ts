import { type GameSummary, getLocalMonth, type ResultCounts } from "@shotstone/domain";

import type { LocalStore } from "../store/localStore";
import { buildGameCondition, type GameFilter } from "./gameFilter";
import { listGameSummaries, listLatestGames } from "./gameSummaryRepository";
import { sumResultsByMonth } from "./resultCountRepository";

const PAGE_SIZE = 30;

type GameKey = Pick<GameSummary, "startedAt" | "id">;

/** A page starts after the game `olderThan`, or at the newest game if that is null. */
export type PageCursor = { olderThan: GameKey | null };

export const FIRST_PAGE_CURSOR: PageCursor = { olderThan: null };

export type GamesPage = {
  /** Newest first. */
  games: GameSummary[];
  /** For each `YYYY-MM` month in `games`, the results of all its matching games, on any page. */
  resultsByMonth: Record<string, ResultCounts>;
  /** Its page overlaps this one when fewer than a page of games is newer. */
  previousCursor: PageCursor | null;
  nextCursor: PageCursor | null;
};

function listOlderGames(
  store: LocalStore,
  filter: GameFilter,
  key: GameKey | null,
  limit: number,
): Promise<GameSummary[]> {
  if (key === null) return listLatestGames(store, filter, limit);
  const { sql, parameters } = buildGameCondition(filter);
  const condition = {
    sql: `${sql} AND (started_at, id) < (?, ?)`,
    parameters: [...parameters, key.startedAt, key.id],
  };
  return listGameSummaries(store, condition, limit);
}

/** Returns the cursor of the page that ends with the game `key`. */
async function findPreviousCursor(
  store: LocalStore,
  filter: GameFilter,
  key: GameKey,
): Promise<PageCursor> {
  const { sql, parameters } = buildGameCondition(filter);
  const [olderThan = null] = await store.database.queryRows<GameKey>(
    `SELECT started_at AS startedAt, id FROM game_summaries
     WHERE ${sql} AND (started_at, id) >= (?, ?) ORDER BY started_at, id LIMIT 1 OFFSET ?`,
    [...parameters, key.startedAt, key.id, PAGE_SIZE],
  );
  return { olderThan };
}

function createCursorAfter({ startedAt, id }: GameSummary): PageCursor {
  return { olderThan: { startedAt, id } };
}

export async function getGamesPage(
  store: LocalStore,
  filter: GameFilter,
  { olderThan }: PageCursor = FIRST_PAGE_CURSOR,
): Promise<GamesPage> {
  // One extra row shows whether another page follows.
  const rows = await listOlderGames(store, filter, olderThan, PAGE_SIZE + 1);
  const games = rows.slice(0, PAGE_SIZE);
  const lastGame = games.at(-1);
  const months = new Set(games.map((game) => getLocalMonth(game.startedAt)));

  return {
    games,
    resultsByMonth: await sumResultsByMonth(store, filter, [...months]),
    previousCursor: olderThan && (await findPreviousCursor(store, filter, olderThan)),
    nextCursor: lastGame && rows.length > PAGE_SIZE ? createCursorAfter(lastGame) : null,
  };
}

/** Returns `preferredId` if that game matches `filter`, and otherwise the id of the newest match. */
export async function findMatchingGameId(
  store: LocalStore,
  filter: GameFilter,
  preferredId: string | null,
): Promise<string | null> {
  const { sql, parameters } = buildGameCondition(filter);
  const preferredRows = await store.database.queryRows(
    `SELECT 1 FROM game_summaries WHERE ${sql} AND id = ?`,
    [...parameters, preferredId],
  );
  if (preferredRows.length > 0) return preferredId;

  const [newestGame] = await listLatestGames(store, filter, 1);
  return newestGame?.id ?? null;
}
