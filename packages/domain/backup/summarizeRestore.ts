import { getRecordGameId, type RecordType } from "../record/syncRecord";
import type { RestoreChange } from "./planRestore";

/** The number of things of each kind that a restore writes. */
export type RestoreSummary = {
  addedGames: number;
  undeletedGames: number;
  updatedGames: number;
  seasons: number;
  leagues: number;
  profiles: number;
  watchSettings: number;
};

export function summarizeRestore(changes: RestoreChange[]): RestoreSummary {
  function selectChanges(recordType: RecordType): RestoreChange[] {
    return changes.filter(({ record }) => record.recordType === recordType);
  }

  const gameChanges = selectChanges("game");
  const addedGames = gameChanges.filter(({ action }) => action === "add").length;
  const undeletedGames = gameChanges.filter(({ action }) => action === "undelete").length;
  const changedGameIds = new Set(changes.map(({ record }) => getRecordGameId(record)));
  changedGameIds.delete(null);

  return {
    addedGames,
    undeletedGames,
    updatedGames: changedGameIds.size - addedGames - undeletedGames,
    seasons: selectChanges("season").length,
    leagues: selectChanges("league").length,
    profiles: Math.max(selectChanges("profile").length, selectChanges("profileDetails").length),
    watchSettings: selectChanges("watchSettings").length,
  };
}
