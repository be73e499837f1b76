import { useMemo } from "react";

import { MAX_PAGE_COUNT, useGamePages } from "../../queries/gameListQueries";
import type { GameFilter } from "../../repositories/gameFilter";
import { buildGameListItems, type GameListItem } from "./buildGameListItems";

export type GameListState = {
  status: "pending" | "error" | "success";
  items: GameListItem[];
  /** `items` still belong to the previous filter. */
  isFilterChanging: boolean;
  /** The next page that loads replaces one at the other end. */
  isAtPageLimit: boolean;
  loadNewerGames: () => void;
  loadOlderGames: () => void;
  retryLoad: () => void;
};

export function useGameList(filter: GameFilter): GameListState {
  const query = useGamePages(filter);
  const { data, hasNextPage, hasPreviousPage } = query;
  const items = useMemo(() => buildGameListItems(data?.pages ?? []), [data]);

  // cancelRefetch would abort the reload that follows a commit and leave outdated rows.
  const fetchOptions = { cancelRefetch: false };

  return {
    status: query.status,
    items,
    isFilterChanging: query.isPlaceholderData,
    isAtPageLimit: data?.pages.length === MAX_PAGE_COUNT,
    loadNewerGames: () => hasPreviousPage && query.fetchPreviousPage(fetchOptions),
    loadOlderGames: () => hasNextPage && query.fetchNextPage(fetchOptions),
    retryLoad: query.refetch,
  };
}
