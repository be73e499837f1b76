import { deleteLeague, type LeagueInput, type LeagueRecord, saveLeague } from "@shotstone/domain";

import type { LocalStore } from "../store/localStore";
import { findRecord } from "../store/recordRepository";
import { saveRecords } from "../store/saveRecords";

/** Revises the league `leagueId`, or creates one if that is null. Returns its id. */
export async function upsertLeague(
  store: LocalStore,
  leagueId: string | null,
  input: LeagueInput,
): Promise<string> {
  const [league] = await saveRecords<[LeagueRecord]>(store, async (transaction, context) => {
    const previous = leagueId === null ? null : await findRecord(transaction, "league", leagueId);
    return [saveLeague(previous, input, context)];
  });
  return league.id;
}

export async function removeLeague(store: LocalStore, leagueId: string): Promise<void> {
  await saveRecords(store, async (transaction, context) => {
    const league = await findRecord(transaction, "league", leagueId);
    return league ? [deleteLeague(league, context)] : [];
  });
}
