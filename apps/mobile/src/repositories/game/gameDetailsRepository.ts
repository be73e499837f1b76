import {
  createGameDetailsDraft,
  formatTimestamp,
  type Game,
  type GameDetails,
  type GameDetailsDraft,
  type GameSummary,
  HOUR_MS,
  readGame,
  runGameCommand,
  selectDetailsChanges,
} from "@shotstone/domain";

import { listGameSummaries } from "../history/gameSummaryRepository";
import { getProfile } from "../shared/profileRepository";
import type { LocalStore } from "../store/localStore";
import { saveRecords } from "../store/saveRecords";
import { getGame, requireGameRecords } from "./gameRepository";

/** The length of the day on which daylight saving ends. */
const MAX_DAY_DURATION_MS = 25 * HOUR_MS;

export type GameWithDraft = { game: Game; draft: GameDetailsDraft };

function listPrecedingGames(store: LocalStore, { startedAt }: Game): Promise<GameSummary[]> {
  return listGameSummaries(store, {
    sql: "status IN ('live', 'final') AND started_at BETWEEN ? AND ?",
    parameters: [formatTimestamp(Date.parse(startedAt) - MAX_DAY_DURATION_MS), startedAt],
  });
}

/** Returns null for a game that is unknown or deleted. */
export async function getGameWithDraft(
  store: LocalStore,
  gameId: string,
): Promise<GameWithDraft | null> {
  const game = await getGame(store, gameId);
  if (!game) return null;

  const profile = await getProfile(store);
  const precedingGames = await listPrecedingGames(store, game);
  return { game, draft: createGameDetailsDraft(game, profile, precedingGames) };
}

/** Saves a form that opened with `draft`, merging `submitted` with the details stored by now. */
export async function saveDetailsDraft(
  store: LocalStore,
  gameId: string,
  draft: GameDetailsDraft,
  submitted: GameDetails,
): Promise<void> {
  await saveRecords(store, async (transaction, context) => {
    const records = await requireGameRecords(transaction, gameId);

    const details = selectDetailsChanges(draft, submitted, readGame(records));
    // A new version with no change could still overwrite an edit that another device has yet to send.
    if (Object.keys(details).length === 0) return [];
    return runGameCommand(records, { type: "saveGameDetails", details }, context);
  });
}
