import type { GameReferences } from "../gameDetails/resolveGameReferences";
import type { League } from "./leagueRecord";

/**
 * Returns the leagues to offer once `seasonId` is chosen: its own, those of every season, and the
 * chosen `leagueId`. Without a season it returns them all.
 */
export function listSeasonLeagues(
  leagues: League[],
  { seasonId, leagueId }: GameReferences,
): League[] {
  if (seasonId === null) return leagues;
  return leagues.filter(
    (league) => league.seasonId === null || league.seasonId === seasonId || league.id === leagueId,
  );
}
