import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { useDevice } from "../device/DeviceProvider";
import {
  type ComparisonKeys,
  type ComparisonTotals,
  getComparisonTotals,
} from "../repositories/history/comparisonRepository";

export function useComparisonTotals({
  seasonId,
  opponent,
}: ComparisonKeys): UseQueryResult<ComparisonTotals> {
  const { store } = useDevice();
  return useQuery({
    queryKey: ["history", "comparison", seasonId, opponent],
    queryFn: () => getComparisonTotals(store, { seasonId, opponent }),
  });
}
