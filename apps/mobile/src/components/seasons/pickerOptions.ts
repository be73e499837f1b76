import { type GameReferences, listSeasonLeagues } from "@shotstone/domain";

import { useSeasonsAndLeagues } from "../../queries/gameGroupQueries";
import type { Option } from "../common";

export function useSeasonOptions(): Option<string>[] {
  const seasons = useSeasonsAndLeagues().data?.seasons ?? [];
  return seasons.map(({ id, name }) => ({ value: id, label: name }));
}

/** A league that belongs to one season is described by it, since its name may recur every year. */
export function useLeagueOptions(selection: GameReferences): Option<string>[] {
  const { data } = useSeasonsAndLeagues();
  if (!data) return [];
  return listSeasonLeagues(data.leagues, selection).map((league) => ({
    value: league.id,
    label: league.name,
    description: data.seasons.find(({ id }) => id === league.seasonId)?.name,
  }));
}
