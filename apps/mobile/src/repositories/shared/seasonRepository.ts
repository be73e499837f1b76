import {
  type CommandContext,
  containsDate,
  deleteSeason,
  getLocalDate,
  runGameCommand,
  type SeasonInput,
  type SeasonRecord,
  type SyncRecord,
  saveSeason,
} from "@shotstone/domain";

import type { SqlReader } from "../../db/database";
import type { LocalStore } from "../store/localStore";
import { findRecord, loadGameRecords } from "../store/recordRepository";
import { saveRecords } from "../store/saveRecords";

/**
 * Assigns `season` to the games that were saved with no season, on the dates that it contains and
 * its `previous` version did not. A game without saved details joins by date and needs no write.
 */
async function assignSeasonToSavedGames(
  reader: SqlReader,
  season: SeasonRecord,
  previous: SeasonRecord | null,
  context: CommandContext,
): Promise<SyncRecord[]> {
  const rows = await reader.queryRows<{ id: string; startedAt: string }>(
    `SELECT id, started_at AS startedAt FROM game_summaries
     WHERE season_id IS NULL AND saved_references <> 'null'`,
  );
  const gameIds = rows
    .filter(({ startedAt }) => containsDate(season, getLocalDate(startedAt)))
    .filter(({ startedAt }) => !previous || !containsDate(previous, getLocalDate(startedAt)))
    .map(({ id }) => id);
  // With `now` at 0 each version advances by only 1 ms, so another device's unsent edit still wins.
  const epochContext = { ...context, now: 0 };
  return (await loadGameRecords(reader, gameIds)).flatMap((records) =>
    runGameCommand(
      records,
      { type: "saveGameDetails", details: { seasonId: season.id } },
      epochContext,
    ),
  );
}

/** Revises the season `seasonId`, or creates one if that is null. Returns its id. */
export async function upsertSeason(
  store: LocalStore,
  seasonId: string | null,
  input: SeasonInput,
): Promise<string> {
  const [season] = await saveRecords<[SeasonRecord, ...SyncRecord[]]>(
    store,
    async (transaction, context) => {
      const previous = seasonId === null ? null : await findRecord(transaction, "season", seasonId);
      const saved = saveSeason(previous, input, context);
      return [saved, ...(await assignSeasonToSavedGames(transaction, saved, previous, context))];
    },
  );
  return season.id;
}

export async function removeSeason(store: LocalStore, seasonId: string): Promise<void> {
  await saveRecords(store, async (transaction, context) => {
    const season = await findRecord(transaction, "season", seasonId);
    return season ? [deleteSeason(season, context)] : [];
  });
}
