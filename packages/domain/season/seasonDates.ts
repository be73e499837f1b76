import dayjs from "dayjs";

import { compareStrings } from "../text/compareStrings";
import type { Season, SeasonInput } from "./seasonRecord";

const JULY_INDEX = 6;

/** Orders the latest start first, and seasons without a start last. */
export function compareSeasons(first: Season, second: Season): number {
  return (
    compareStrings(second.startDate ?? "", first.startDate ?? "") ||
    compareStrings(second.name, first.name) ||
    compareStrings(second.id, first.id)
  );
}

/** A season with one date is open on the other side. A season with no dates contains no date. */
export function containsDate(
  { startDate, endDate }: Pick<Season, "startDate" | "endDate">,
  date: string,
): boolean {
  if (!startDate && !endDate) return false;
  return (!startDate || startDate <= date) && (!endDate || date <= endDate);
}

/** Returns the latest-starting season that contains `date` (`YYYY-MM-DD`). */
export function findSeasonByDate(seasons: Season[], date: string): Season | null {
  return seasons.filter((season) => containsDate(season, date)).sort(compareSeasons)[0] ?? null;
}

/** Returns the July-to-June season around `date`, named like "2026–27". */
export function suggestSeason(date: string): SeasonInput {
  const day = dayjs(date);
  const startYear = day.month() >= JULY_INDEX ? day.year() : day.year() - 1;
  const endYear = startYear + 1;
  return {
    name: `${startYear}–${String(endYear).slice(-2)}`,
    startDate: `${startYear}-07-01`,
    endDate: `${endYear}-06-30`,
  };
}
