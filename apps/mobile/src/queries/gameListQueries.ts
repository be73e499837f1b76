import type { ResultCounts } from "@shotstone/domain";
import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";

import { useDevice } from "../device/DeviceProvider";
import type { GameFilter } from "../repositories/gameFilter";
import {
  FIRST_PAGE_CURSOR,
  findMatchingGameId,
  type GamesPage,
  getGamesPage,
} from "../repositories/gameListRepository";
import { sumGames } from "../repositories/gameSummaryRepository";
import { listUsedNames, type UsedNameField } from "../repositories/usedNameRepository";

/** Loading a further page drops the one at the other end, which bounds the list's memory. */
export const MAX_PAGE_COUNT = 10;

// Each search keystroke is a new query key: show the last result meanwhile, then release it.
const FILTERED_QUERY_OPTIONS = { placeholderData: keepPreviousData, gcTime: 0 };

export function useGamePages(filter: GameFilter): UseInfiniteQueryResult<InfiniteData<GamesPage>> {
  const { store } = useDevice();
  return useInfiniteQuery({
    queryKey: ["history", "gamePages", filter],
    queryFn: ({ pageParam }) => getGamesPage(store, filter, pageParam),
    initialPageParam: FIRST_PAGE_CURSOR,
    getPreviousPageParam: (page) => page.previousCursor,
    getNextPageParam: (page) => page.nextCursor,
    maxPages: MAX_PAGE_COUNT,
    ...FILTERED_QUERY_OPTIONS,
  });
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
