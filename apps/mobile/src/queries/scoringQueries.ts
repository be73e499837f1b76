import type { GameSetup, PastGameInput } from "@shotstone/domain";
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import { useDevice } from "../device/DeviceProvider";
import { savePastGame } from "../repositories/game/gameRepository";
import {
  type GameOptions,
  getDefaultGameOptions,
  startOrResumeGame,
} from "../repositories/game/ownGameRepository";

export function useDefaultGameOptions(): UseQueryResult<GameOptions> {
  const { store } = useDevice();
  return useQuery({
    queryKey: ["history", "defaultGameOptions"],
    queryFn: () => getDefaultGameOptions(store),
    // Forms copy the result once, so they must not be given an outdated one from the cache.
    gcTime: 0,
  });
}

/** Resolves to the id of the live game. */
export function useStartGame(): UseMutationResult<string, Error, GameSetup> {
  const { store } = useDevice();
  return useMutation({
    mutationFn: (setup) => startOrResumeGame(store, setup),
    // Mutations of one scope run in series, so a second tap finds the game that the first started.
    scope: { id: "startGame" },
  });
}

/** Resolves to the id of the new game. */
export function useAddPastGame(): UseMutationResult<string, Error, PastGameInput> {
  const { store } = useDevice();
  return useMutation({ mutationFn: (input) => savePastGame(store, input) });
}
