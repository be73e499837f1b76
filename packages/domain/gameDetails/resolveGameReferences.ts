import type { Game } from "../game/readGame";
import type { SeasonsAndLeagues } from "../season/readSeasonsAndLeagues";
import { findSeasonByDate } from "../season/seasonDates";
import { getLocalDate } from "../time/timestamp";
import type { GameDetails } from "./gameDetailsRecord";

export type GameReferences = Pick<GameDetails, "seasonId" | "leagueId">;

/** Returns null for a game whose details were never saved. */
export function getSavedReferences({ hasDetails, details }: Game): GameReferences | null {
  return hasDetails ? { seasonId: details.seasonId, leagueId: details.leagueId } : null;
}

/**
 * Returns the season and league that a game belongs to: the `saved` ones unless they are deleted,
 * or, if `saved` is null, the season that contains the local date of `startedAt`.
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

/** Returns `game` with the resolved season and league in its `details`. */
export function assignSeasonAndLeague(game: Game, seasonsAndLeagues: SeasonsAndLeagues): Game {
  const saved = getSavedReferences(game);
  const references = resolveGameReferences(game.startedAt, saved, seasonsAndLeagues);
  return { ...game, details: { ...game.details, ...references } };
}
