import dayjs from "dayjs";

import { suggestSeason } from "./seasonDates";
import type { Season, SeasonInput } from "./seasonRecord";

/** Returns the first July-to-June season from `date` on that is not already in `seasons`. */
export function suggestNewSeason(date: string, seasons: Season[]): SeasonInput {
  const suggestion = suggestSeason(date);
  const isTaken = seasons.some(
    ({ name, startDate }) => name === suggestion.name || startDate === suggestion.startDate,
  );
  if (!isTaken) return suggestion;
  return suggestNewSeason(dayjs(date).add(1, "year").format("YYYY-MM-DD"), seasons);
}
