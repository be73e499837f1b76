import type { UseQueryResult } from "@tanstack/react-query";

import { ErrorState, Screen, Skeleton } from "../common";

/** The composer while it loads, or after one of `queries` has failed. */
export function ShareFallback({ queries = [] }: { queries?: UseQueryResult[] }) {
  const failedQuery = queries.find((query) => query.isError);

  return (
    <Screen>
      {failedQuery ? (
        <ErrorState onRetry={failedQuery.refetch} />
      ) : (
        <Skeleton heights={[400, 110]} />
      )}
    </Screen>
  );
}
