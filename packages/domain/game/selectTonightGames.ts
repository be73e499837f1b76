import type { GameSummary } from "../statistics/gameSummary";
import { getLocalDate, HOUR_MS } from "../time/timestamp";
import { getActivityState } from "./gameProgress";

const RESULT_DISPLAY_DURATION_MS = 12 * HOUR_MS;

type TonightContext = { now: number; deviceId: string; isSyncEnabled: boolean };

type TonightSelection = {
  featuredGame: GameSummary | null;
  otherGames: GameSummary[];
  staleGame: GameSummary | null;
};

function isStaleGame({ status, finishedAt }: GameSummary, now: number): boolean {
  return status === "live" && getActivityState({ lastActivityAt: finishedAt }, now) === "stale";
}

/** Chooses what Tonight shows from `candidates`, which are ordered newest first. */
export function selectTonightGames(
  candidates: GameSummary[],
  { now, deviceId, isSyncEnabled }: TonightContext,
): TonightSelection {
  // Found among all candidates, because a live game restored from another phone is in no list.
  const staleGame = candidates.find((game) => isStaleGame(game, now)) ?? null;

  // With sync off, another device's game cannot be followed, and showing it would mislead.
  const games = candidates.filter((game) => isSyncEnabled || game.scoringDeviceId === deviceId);
  const liveGames = games.filter((game) => game.status === "live");

  const featuredGame =
    liveGames.find((game) => game.scoringDeviceId === deviceId) ??
    liveGames[0] ??
    games.find((game) => now - Date.parse(game.finishedAt) < RESULT_DISPLAY_DURATION_MS);
  if (!featuredGame) return { featuredGame: null, otherGames: [], staleGame };

  const dates = [getLocalDate(featuredGame.startedAt), getLocalDate(now)];
  const otherGames = games
    .filter((game) => game !== featuredGame)
    .filter((game) => game.status === "live" || dates.includes(getLocalDate(game.startedAt)));
  return { featuredGame, otherGames, staleGame };
}
