import type { GameDetails, GameDetailsDraft } from "@shotstone/domain";
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import { useDevice } from "../device/DeviceProvider";
import {
  type GameWithDraft,
  getGameWithDraft,
  saveDetailsDraft,
} from "../repositories/game/gameDetailsRepository";

export function useGameWithDraft(gameId: string): UseQueryResult<GameWithDraft | null> {
  const { store } = useDevice();
  return useQuery({
    queryKey: ["game", gameId, "detailsDraft"],
    queryFn: () => getGameWithDraft(store, gameId),
    // A form keeps the first draft that it receives, so that one must not come from the cache.
    gcTime: 0,
  });
}

export function useSaveDetailsDraft(
  gameId: string,
): UseMutationResult<void, Error, { draft: GameDetailsDraft; submitted: GameDetails }> {
  const { store } = useDevice();
  return useMutation({
    mutationFn: ({ draft, submitted }) => saveDetailsDraft(store, gameId, draft, submitted),
  });
}
