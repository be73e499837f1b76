import type { SeasonsAndLeagues } from "../season/readSeasonsAndLeagues";
import { findSeasonByDate } from "../season/seasonDates";
import { getLocalDate } from "../time/timestamp";
import type { GameDetails } from "./gameDetailsRecord";

export type GameReferences = Pick<GameDetails, "seasonId" | "leagueId">;

/**
 * Returns the season and league that a game belongs to. `saved` is null for a game whose details
 * were never saved, which belongs to the season that contains its local start date.
 */
export function resolveGameReferences(
  startedAt: string,
  saved: GameReferences | null,
  { seasons, leagues }: SeasonsAndLeagues,
): GameReferences {
  const season = saved
    ? seasons.find(({ id }) => id === saved.seasonId)
    : findSeasonByDate(seasons, getLocalDate(startedAt));
  const league = leagues.find(({ id }) => id === saved?.leagueId);
  return { seasonId: season?.id ?? null, leagueId: league?.id ?? null };
}
