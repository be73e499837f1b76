import type { GameFormat } from "../game/gameRecord";
import type { GameReferences } from "../gameDetails/resolveGameReferences";
import type { League } from "../league/leagueRecord";
import type { SeasonsAndLeagues } from "../season/readSeasonsAndLeagues";

/** The games that a card covers. A null field does not filter. */
export type CardFilter = GameReferences & { gameFormat: GameFormat | null };

export const ALL_TIME_FILTER: CardFilter = { seasonId: null, leagueId: null, gameFormat: null };

/** Returns the leagues of `seasonId` and those of no season, or every league if it is null. */
export function listSeasonLeagues(leagues: League[], seasonId: string | null): League[] {
  return leagues.filter((league) => !seasonId || !league.seasonId || league.seasonId === seasonId);
}

/** Clears a season or league that was deleted, and a league that belongs to another season. */
export function resolveCardFilter(
  filter: CardFilter,
  { seasons, leagues }: SeasonsAndLeagues,
): CardFilter {
  const seasonId = seasons.find(({ id }) => id === filter.seasonId)?.id ?? null;
  const league = listSeasonLeagues(leagues, seasonId).find(({ id }) => id === filter.leagueId);
  return { seasonId, leagueId: league?.id ?? null, gameFormat: filter.gameFormat };
}
