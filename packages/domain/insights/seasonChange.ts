import type { SeasonsAndLeagues } from "../season/readSeasonsAndLeagues";
import type { Season } from "../season/seasonRecord";
import type { GameCounts } from "../statistics/gameCounts";
import { calculateShooting } from "../statistics/shooting";
import type { CardFilter } from "./cardFilter";

export type PreviousSeason = { name: string; filter: CardFilter };

function isEarlierSeason(season: Season, reference: Season | undefined): boolean {
  return !!season.startDate && !!reference?.startDate && season.startDate < reference.startDate;
}

/** Returns the season that started last before `filter`'s, with the same league and format. */
export function findPreviousSeason(
  filter: CardFilter,
  { seasons, leagues }: SeasonsAndLeagues,
): PreviousSeason | null {
  const season = seasons.find(({ id }) => id === filter.seasonId);
  const previousSeason = seasons.find((candidate) => isEarlierSeason(candidate, season));
  if (!previousSeason) return null;

  // A league that is created again each season keeps its name but not its id.
  const seasonId = previousSeason.id;
  const leagueName = leagues.find(({ id }) => id === filter.leagueId)?.name;
  const previousLeague = leagues.find(
    (league) => league.seasonId === seasonId && league.name === leagueName,
  );
  const leagueId = previousLeague?.id ?? filter.leagueId;
  return { name: previousSeason.name, filter: { ...filter, seasonId, leagueId } };
}

/** Returns the difference of the displayed percentages, or null if either has no shots. */
export function calculatePercentChange(
  counts: GameCounts,
  previousCounts: GameCounts,
): number | null {
  const { percent } = calculateShooting(counts);
  const { percent: previousPercent } = calculateShooting(previousCounts);
  return percent === null || previousPercent === null ? null : percent - previousPercent;
}
