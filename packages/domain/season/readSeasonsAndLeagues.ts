import type { League } from "../league/leagueRecord";
import type { SyncRecord } from "../record/syncRecord";
import { compareStrings } from "../text/compareStrings";
import { normalizeSearchText } from "../text/searchText";
import { compareSeasons } from "./seasonDates";
import type { Season } from "./seasonRecord";

/** The seasons (latest first) and leagues (by name) that are not deleted. */
export type SeasonsAndLeagues = { seasons: Season[]; leagues: League[] };

function compareLeagues(first: League, second: League): number {
  return compareStrings(normalizeSearchText(first.name), normalizeSearchText(second.name));
}

export function readSeasonsAndLeagues(records: SyncRecord[]): SeasonsAndLeagues {
  const currentRecords = records.filter((record) => !record.deleted);
  const seasons = currentRecords
    .filter((record) => record.recordType === "season")
    .map(({ id, name, startDate, endDate }) => ({ id, name: name ?? "", startDate, endDate }));
  const leagues = currentRecords
    .filter((record) => record.recordType === "league")
    .map(({ id, name, seasonId }) => ({
      id,
      name: name ?? "",
      seasonId: seasons.some((season) => season.id === seasonId) ? seasonId : null,
    }));
  return { seasons: seasons.sort(compareSeasons), leagues: leagues.sort(compareLeagues) };
}
