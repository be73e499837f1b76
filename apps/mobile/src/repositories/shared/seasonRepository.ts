import { deleteSeason, type SeasonInput, type SeasonRecord, saveSeason } from "@shotstone/domain";

import type { LocalStore } from "../store/localStore";
import { findRecord } from "../store/recordRepository";
import { saveRecords } from "../store/saveRecords";

/** Revises the season `seasonId`, or creates one if that is null. Returns its id. */
export async function upsertSeason(
  store: LocalStore,
  seasonId: string | null,
  input: SeasonInput,
): Promise<string> {
  const [season] = await saveRecords<[SeasonRecord]>(store, async (transaction, context) => {
    const previous = seasonId === null ? null : await findRecord(transaction, "season", seasonId);
    return [saveSeason(previous, input, context)];
  });
  return season.id;
}

export async function removeSeason(store: LocalStore, seasonId: string): Promise<void> {
  await saveRecords(store, async (transaction, context) => {
    const season = await findRecord(transaction, "season", seasonId);
    return season ? [deleteSeason(season, context)] : [];
  });
}
