import { useEffect, useMemo, useRef } from "react";

import { useGamePages, useSliceGamePages } from "../../queries/gameListQueries";
import type { GameFilter } from "../../repositories/history/gameFilter";
import { buildGameListItems, type GameListItem } from "./buildGameListItems";

/** A further page drops the one at the other end, which bounds the list's memory. */
const MAX_PAGE_COUNT = 10;

// cancelRefetch would abort the reload that follows a commit and leave outdated rows.
const FETCH_OPTIONS = { cancelRefetch: false };

export type GameListState = {
  status: "pending" | "error" | "success";
  items: GameListItem[];
  /** `items` still belong to the previous filter. */
  isFilterChanging: boolean;
  /** Scrolling now adds and removes rows above the viewport. */
  isAtPageLimit: boolean;
  loadNewerGames: () => void;
  loadOlderGames: () => void;
  retryLoad: () => void;
};

export function useGameList(filter: GameFilter): GameListState {
  const query = useGamePages(filter);
  const slicePages = useSliceGamePages(filter);
  const lastDirection = useRef<"newer" | "older">("older");
  const pages = query.data?.pages;
  const pageCount = pages?.length ?? 0;
  const items = useMemo(() => buildGameListItems(pages ?? []), [pages]);

  // The query's maxPages would add and drop a page in one render. That can leave the row count
  // unchanged, in which case FlashList does not restore the scroll position.
  useEffect(() => {
    if (pageCount <= MAX_PAGE_COUNT) return;
    if (lastDirection.current === "older") slicePages(-MAX_PAGE_COUNT);
    else slicePages(0, MAX_PAGE_COUNT);
  }, [pageCount, slicePages]);

  function loadNewerGames(): void {
    lastDirection.current = "newer";
    if (query.hasPreviousPage) void query.fetchPreviousPage(FETCH_OPTIONS);
  }

  function loadOlderGames(): void {
    lastDirection.current = "older";
    if (query.hasNextPage) void query.fetchNextPage(FETCH_OPTIONS);
  }

  return {
    status: query.status,
    items,
    isFilterChanging: query.isPlaceholderData,
    isAtPageLimit: pageCount >= MAX_PAGE_COUNT || query.hasPreviousPage,
    loadNewerGames,
    loadOlderGames,
    retryLoad: query.refetch,
  };
}
