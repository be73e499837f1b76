import { type Query, QueryClient } from "@tanstack/react-query";

import type { StoreChanges } from "../repositories/store/localStore";

/**
 * The first element of a query key says which commits invalidate the query:
 * - `game`: a change to the game whose id follows;
 * - `tonight`: a change to any game;
 * - `history`: a change to any final game, so that a logged stone recomputes no list or card;
 * - `shared`: a change to seasons, leagues or the profile, which also invalidates the three above;
 * - `external`: none, because the data is not in the database.
 */
type QueryScope = "game" | "tonight" | "history" | "shared" | "external";

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: readonly [QueryScope, ...unknown[]];
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network, and it is fresh until a commit invalidates it.
      queries: { networkMode: "always", staleTime: Number.POSITIVE_INFINITY, retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

function isQueryAffected([scope, gameId]: Query["queryKey"], changes: StoreChanges): boolean {
  switch (scope) {
    case "game":
      return changes.hasSharedChanges || changes.gameIds.some((id) => id === gameId);
    case "tonight":
      return true;
    case "history":
      return changes.hasSharedChanges || changes.hasHistoryChanges;
    case "shared":
      return changes.hasSharedChanges;
    case "external":
      return false;
  }
}

export async function invalidateChangedQueries(
  queryClient: QueryClient,
  changes: StoreChanges,
): Promise<void> {
  const filters = { predicate: (query: Query) => isQueryAffected(query.queryKey, changes) };
  // Invalidation alone would let a first fetch that began before the commit finish with old data.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
