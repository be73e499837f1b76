import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useDevice } from "../../device/DeviceProvider";
import { useTonightGames } from "../../queries/gameQueries";
import type { TonightGames } from "../../repositories/game/tonightRepository";

const LIVE_POLL_INTERVAL_MS = 5_000;
const DEFAULT_POLL_INTERVAL_MS = 20_000;

type TonightScreenState = {
  games: TonightGames | undefined;
  isPending: boolean;
  isError: boolean;
  refreshGames(): Promise<void>;
};

export function useTonightScreen(): TonightScreenState {
  const { syncService } = useDevice();
  const { data: games, isPending, isError, refetch } = useTonightGames();
  const hasLiveGame = games?.featuredGame?.status === "live";

  useFocusEffect(
    useCallback(() => {
      syncService.setPollInterval(hasLiveGame ? LIVE_POLL_INTERVAL_MS : DEFAULT_POLL_INTERVAL_MS);
      return () => syncService.setPollInterval(null);
    }, [syncService, hasLiveGame]),
  );

  // The selection depends on the time, which advances while another screen is open.
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  async function refreshGames(): Promise<void> {
    await Promise.all([refetch(), syncService.pullChanges()]);
  }

  return { games, isPending, isError, refreshGames };
}
