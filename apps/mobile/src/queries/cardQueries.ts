import type { CardFilter } from "@shotstone/domain";
import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query";

import { useDevice } from "../device/DeviceProvider";
import { getCard, type PlayerCard } from "../repositories/history/cardRepository";

export function useCard(filter: CardFilter | null): UseQueryResult<PlayerCard> {
  const { store } = useDevice();
  return useQuery({
    queryKey: ["history", "card", filter],
    queryFn: () => getCard(store, filter),
    placeholderData: keepPreviousData,
  });
}
