import type { Game, GameCommand, SyncRecord } from "@shotstone/domain";
import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import { useDevice } from "../device/DeviceProvider";
import { useSyncValue } from "../device/useSyncState";
import { getGame, saveGameCommand } from "../repositories/game/gameRepository";
import { getTonightGames, type TonightGames } from "../repositories/game/tonightRepository";

/** The data is null for a game that is unknown or deleted. */
export function useGame(gameId: string): UseQueryResult<Game | null> {
  const { store } = useDevice();
  return useQuery({ queryKey: ["game", gameId], queryFn: () => getGame(store, gameId) });
}

export function useTonightGames(): UseQueryResult<TonightGames> {
  const { store } = useDevice();
  const isSyncEnabled = useSyncValue("enabled");
  return useQuery({
    queryKey: ["tonight", isSyncEnabled],
    queryFn: () => getTonightGames(store, isSyncEnabled),
    placeholderData: keepPreviousData,
    // The selection depends on the time, so it is repeated when the app returns to the foreground.
    refetchOnWindowFocus: "always",
  });
}

export function useGameCommand(
  gameId: string,
): UseMutationResult<SyncRecord[], Error, GameCommand> {
  const { store } = useDevice();
  return useMutation({ mutationFn: (command) => saveGameCommand(store, gameId, command) });
}
