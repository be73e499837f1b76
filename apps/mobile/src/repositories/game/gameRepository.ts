import {
  addPastGame,
  flattenGameRecords,
  formatTimestamp,
  type Game,
  type GameCommand,
  GameCommandError,
  type GameRecords,
  type GameReferences,
  type GameSetup,
  type PastGameInput,
  readGame,
  runGameCommand,
  type SyncRecord,
  startGame,
} from "@shotstone/domain";

import type { SqlReader } from "../../db/database";
import { createCommandContext, type LocalStore } from "../store/localStore";
import { loadGameRecords } from "../store/recordRepository";
import { saveRecords } from "../store/saveRecords";

/** Returns the game with its season and league resolved, or null if it is unknown or deleted. */
export async function getGame(store: LocalStore, gameId: string): Promise<Game | null> {
  const [records] = await loadGameRecords(store.database, [gameId]);
  if (!records || records.game.deleted) return null;

  const game = readGame(records);
  // An abandoned game has no summary, and belongs to no season or league.
  const [references = { seasonId: null, leagueId: null }] =
    await store.database.queryRows<GameReferences>(
      "SELECT season_id AS seasonId, league_id AS leagueId FROM game_summaries WHERE id = ?",
      [gameId],
    );
  return { ...game, details: { ...game.details, ...references } };
}

async function saveNewGame(store: LocalStore, records: GameRecords): Promise<string> {
  await saveRecords(store, () => flattenGameRecords(records));
  return records.game.id;
}

/** Returns the id of the new live game. */
export async function saveStartedGame(store: LocalStore, setup: GameSetup): Promise<string> {
  return saveNewGame(store, startGame(setup, createCommandContext(store)));
}

async function findUnusedStart(reader: SqlReader, startedAt: string): Promise<string> {
  const rows = await reader.queryRows(
    "SELECT 1 FROM game_summaries WHERE status = 'final' AND started_at = ?",
    [startedAt],
  );
  if (rows.length === 0) return startedAt;
  return findUnusedStart(reader, formatTimestamp(Date.parse(startedAt) + 1));
}

/** Returns the id of the new final game. Games with one `startedAt` are listed in order of entry. */
export async function savePastGame(store: LocalStore, input: PastGameInput): Promise<string> {
  const startedAt = await findUnusedStart(store.database, input.startedAt);
  return saveNewGame(store, addPastGame({ ...input, startedAt }, createCommandContext(store)));
}

export async function requireGameRecords(reader: SqlReader, gameId: string): Promise<GameRecords> {
  const [records] = await loadGameRecords(reader, [gameId]);
  if (!records) throw new GameCommandError("gameNotFound", `game ${gameId} is not stored`);
  return records;
}

/** Runs `command` on the stored game, not on what a screen last saw, and returns what it changed. */
export function saveGameCommand(
  store: LocalStore,
  gameId: string,
  command: GameCommand,
): Promise<SyncRecord[]> {
  return saveRecords(store, async (transaction, context) =>
    runGameCommand(await requireGameRecords(transaction, gameId), command, context),
  );
}
