import type { LeagueInput, ResultCounts, SeasonInput, SeasonsAndLeagues } from "@shotstone/domain";
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import { useDevice } from "../device/DeviceProvider";
import { sumResultsBySeasonAndLeague } from "../repositories/history/resultCountRepository";
import { removeLeague, upsertLeague } from "../repositories/shared/leagueRepository";
import { removeSeason, upsertSeason } from "../repositories/shared/seasonRepository";
import { loadSeasonsAndLeagues } from "../repositories/store/loadSeasonsAndLeagues";

/** The two ways in which games are grouped. */
export type GameGroupType = "season" | "league";

export function useSeasonsAndLeagues(): UseQueryResult<SeasonsAndLeagues> {
  const { store } = useDevice();
  return useQuery({
    queryKey: ["shared", "seasonsAndLeagues"],
    queryFn: () => loadSeasonsAndLeagues(store.database),
  });
}

/** The data is keyed by season id or league id. */
export function useGroupResults(): UseQueryResult<Record<string, ResultCounts>> {
  const { store } = useDevice();
  return useQuery({
    queryKey: ["history", "groupResults"],
    queryFn: () => sumResultsBySeasonAndLeague(store),
  });
}

/** Creates a season if `seasonId` is null. The data is the season's id. */
export function useSaveSeason(
  seasonId: string | null,
): UseMutationResult<string, Error, SeasonInput> {
  const { store } = useDevice();
  return useMutation({ mutationFn: (input) => upsertSeason(store, seasonId, input) });
}

/** Creates a league if `leagueId` is null. The data is the league's id. */
export function useSaveLeague(
  leagueId: string | null,
): UseMutationResult<string, Error, LeagueInput> {
  const { store } = useDevice();
  return useMutation({ mutationFn: (input) => upsertLeague(store, leagueId, input) });
}

export function useDeleteGroup(type: GameGroupType): UseMutationResult<void, Error, string> {
  const { store } = useDevice();
  const removeGroup = type === "season" ? removeSeason : removeLeague;
  return useMutation({ mutationFn: (groupId) => removeGroup(store, groupId) });
}
