import type { ResultCounts } from "@shotstone/domain";
import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { useDevice } from "../device/DeviceProvider";
import type { GameFilter } from "../repositories/history/gameFilter";
import {
  FIRST_PAGE_CURSOR,
  findMatchingGameId,
  type GamesPage,
  getGamesPage,
} from "../repositories/history/gameListRepository";
import { sumGames } from "../repositories/history/gameSummaryRepository";
import { listUsedNames, type UsedNameField } from "../repositories/history/usedNameRepository";

const GAME_PAGES_KEY = ["history", "gamePages"] as const;

// Each search keystroke is a new query key: show the last result meanwhile, then release it.
const FILTERED_QUERY_OPTIONS = { placeholderData: keepPreviousData, gcTime: 0 };

export function useGamePages(filter: GameFilter): UseInfiniteQueryResult<InfiniteData<GamesPage>> {
  const { store } = useDevice();
  return useInfiniteQuery({
    queryKey: [...GAME_PAGES_KEY, filter],
    queryFn: ({ pageParam }) => getGamesPage(store, filter, pageParam),
    initialPageParam: FIRST_PAGE_CURSOR,
    getPreviousPageParam: (page) => page.previousCursor,
    getNextPageParam: (page) => page.nextCursor,
    ...FILTERED_QUERY_OPTIONS,
  });
}

/** Returns a function that keeps only `slice(start, end)` of the loaded pages of `filter`. */
export function useSliceGamePages(filter: GameFilter): (start: number, end?: number) => void {
  const queryClient = useQueryClient();
  return (start, end) =>
    queryClient.setQueryData<InfiniteData<GamesPage>>(
      [...GAME_PAGES_KEY, filter],
      (data) =>
        data && {
          pages: data.pages.slice(start, end),
          pageParams: data.pageParams.slice(start, end),
        },
    );
}

export function useMatchingResults(filter: GameFilter): UseQueryResult<ResultCounts> {
  const { store } = useDevice();
  return useQuery({
    queryKey: ["history", "matchingResults", filter],
    queryFn: () => sumGames(store, filter),
    ...FILTERED_QUERY_OPTIONS,
  });
}

export function useMatchingGameId(
  filter: GameFilter,
  preferredId: string | null,
  { isEnabled }: { isEnabled: boolean },
): UseQueryResult<string | null> {
  const { store } = useDevice();
  return useQuery({
    queryKey: ["history", "matchingGameId", filter, preferredId],
    queryFn: () => findMatchingGameId(store, filter, preferredId),
    enabled: isEnabled,
    ...FILTERED_QUERY_OPTIONS,
  });
}

export function useUsedNames(
  field: UsedNameField,
  { isEnabled = true } = {},
): UseQueryResult<string[]> {
  const { store } = useDevice();
  return useQuery({
    queryKey: ["history", "usedNames", field],
    queryFn: () => listUsedNames(store, field),
    enabled: isEnabled,
  });
}
