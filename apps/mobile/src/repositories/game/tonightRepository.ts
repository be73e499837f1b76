import {
  formatTimestamp,
  type Game,
  type GameSummary,
  HOUR_MS,
  selectTonightGames,
} from "@shotstone/domain";

import { listGameSummaries } from "../history/gameSummaryRepository";
import type { LocalStore } from "../store/localStore";
import { getGame } from "./gameRepository";

export type TonightGames = {
  featuredGame: Game | null;
  /** Every other live game and the day's other final games, newest first. */
  otherGames: GameSummary[];
  /** A live game with no activity for 12 hours, which the user is prompted to finish. */
  staleGame: Game | null;
};

/** Wide enough for a day's games and for a watch whose clock is ahead; a game dated 2099 is outside. */
const CANDIDATE_WINDOW_MS = 48 * HOUR_MS;

function listCandidates(store: LocalStore, now: number): Promise<GameSummary[]> {
  const earliestStart = formatTimestamp(now - CANDIDATE_WINDOW_MS);
  const latestStart = formatTimestamp(now + CANDIDATE_WINDOW_MS);
  return listGameSummaries(store, {
    sql: `(status = 'final' AND started_at BETWEEN ? AND ?)
          OR (status = 'live' AND (started_at <= ? OR scoring_device_id = ?))`,
    parameters: [earliestStart, latestStart, latestStart, store.deviceId],
  });
}

export async function getTonightGames(
  store: LocalStore,
  isSyncEnabled: boolean,
): Promise<TonightGames> {
  const now = store.clock.getTime();
  const { featuredGame, otherGames, staleGame } = selectTonightGames(
    await listCandidates(store, now),
    { now, deviceId: store.deviceId, isSyncEnabled },
  );
  return {
    featuredGame: featuredGame && (await getGame(store, featuredGame.id)),
    otherGames,
    staleGame: staleGame && (await getGame(store, staleGame.id)),
  };
}
