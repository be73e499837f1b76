import type { GameCounts } from "@shotstone/domain";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { useDevice } from "../device/DeviceProvider";
import { countStoredGames } from "../repositories/backup/storedGameRepository";
import { sumGames } from "../repositories/history/gameSummaryRepository";

export function useStoredGameCount(): UseQueryResult<number> {
  const { store } = useDevice();
  // The count includes live games, whose changes the "history" scope ignores.
  return useQuery({
    queryKey: ["tonight", "storedGameCount"],
    queryFn: () => countStoredGames(store.database),
  });
}

export function useAllTimeCounts(): UseQueryResult<GameCounts> {
  const { store } = useDevice();
  return useQuery({ queryKey: ["history", "allTimeCounts"], queryFn: () => sumGames(store, {}) });
}
