import type { SeasonsAndLeagues } from "@shotstone/domain";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { useDevice } from "../device/DeviceProvider";
import { loadSeasonsAndLeagues } from "../repositories/store/loadSeasonsAndLeagues";

export function useSeasonsAndLeagues(): UseQueryResult<SeasonsAndLeagues> {
  const { store } = useDevice();
  return useQuery({
    queryKey: ["shared", "seasonsAndLeagues"],
    queryFn: () => loadSeasonsAndLeagues(store.database),
  });
}
