import {
  EMPTY_GAME_COUNTS,
  type GameSummary,
  getLocalMonth,
  type ResultCounts,
} from "@shotstone/domain";

import type { GamesPage } from "../../repositories/history/gameListRepository";

type MonthItem = { type: "month"; key: string; month: string; results: ResultCounts };

export type GameItem = {
  type: "game";
  key: string;
  game: GameSummary;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
};

export type GameListItem = MonthItem | GameItem;

/** Flattens `pages` into list rows, with a header before each month. */
export function buildGameListItems(pages: GamesPage[]): GameListItem[] {
  const pageEntries = pages.flatMap(({ games, resultsByMonth }) =>
    games.map((game) => {
      const month = getLocalMonth(game.startedAt);
      return { game, month, results: resultsByMonth[month] ?? EMPTY_GAME_COUNTS };
    }),
  );
  // The first two pages can overlap: see GamesPage.previousCursor.
  const entries = [...new Map(pageEntries.map((entry) => [entry.game.id, entry])).values()];

  const items: GameListItem[] = [];
  for (const [index, { game, month, results }] of entries.entries()) {
    const isFirstOfMonth = month !== entries[index - 1]?.month;
    const isLastOfMonth = month !== entries[index + 1]?.month;
    if (isFirstOfMonth) items.push({ type: "month", key: month, month, results });
    items.push({ type: "game", key: game.id, game, isFirstOfMonth, isLastOfMonth });
  }
  return items;
}
