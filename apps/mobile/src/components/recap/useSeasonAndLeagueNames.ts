import type { GameDetails } from "@shotstone/domain";

import { useSeasonsAndLeagues } from "../../queries/gameGroupQueries";

type SeasonAndLeagueNames = { seasonName: string | undefined; leagueName: string | undefined };

export function useSeasonAndLeagueNames({ seasonId, leagueId }: GameDetails): SeasonAndLeagueNames {
  const { data } = useSeasonsAndLeagues();
  return {
    seasonName: data?.seasons.find((season) => season.id === seasonId)?.name,
    leagueName: data?.leagues.find((league) => league.id === leagueId)?.name,
  };
}
