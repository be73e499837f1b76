import { getNextHammer } from "../end/endScore";
import type { End } from "../end/readEnds";
import { HOUR_MS } from "../time/timestamp";
import type { Game } from "./readGame";
import type { Side } from "./side";

const IDLE_THRESHOLD_MS = HOUR_MS;
const STALE_THRESHOLD_MS = 12 * HOUR_MS;

/** `idle`: any device may finish the game. `stale`: every device prompts for it. */
export type ActivityState = "active" | "idle" | "stale";

export function getClosedEnds(game: Game): End[] {
  return game.ends.filter((end) => end.scorer !== null);
}

/** False for a game that finishing would abandon. */
export function hasRecordedPlay(game: Game): boolean {
  return getClosedEnds(game).length > 0 || game.shots.length > 0;
}

/** Returns the number of the open end, or of the end that would be played next. */
export function getCurrentEndNumber(game: Game): number {
  return game.openEnd?.number ?? game.ends.length + 1;
}

/** Returns the hammer of the open end, or of the end that would be played next. */
export function getCurrentHammer(game: Game): Side {
  const lastEnd = game.ends.at(-1);
  if (!lastEnd) return game.hammerFirstEnd;
  return getNextHammer(lastEnd.hammer, lastEnd.scorer, game.gameFormat);
}

/** True once every planned end is played, so the choice is to finish or to play an extra end. */
export function isPastPlannedEnds(game: Game): boolean {
  return getCurrentEndNumber(game) > game.plannedEnds;
}

export function getActivityState(game: Pick<Game, "lastActivityAt">, now: number): ActivityState {
  const idleDuration = now - Date.parse(game.lastActivityAt);
  if (idleDuration >= STALE_THRESHOLD_MS) return "stale";
  return idleDuration >= IDLE_THRESHOLD_MS ? "idle" : "active";
}

/** Returns the later of `endedAt` and the last activity, which may sync after the game is closed. */
export function getFinishedAt(game: Game): string {
  return game.endedAt && game.endedAt > game.lastActivityAt ? game.endedAt : game.lastActivityAt;
}

/** Returns a closed game's duration in milliseconds. A game entered as a linescore has 0. */
export function getGameDuration(game: Game): number {
  return Date.parse(getFinishedAt(game)) - Date.parse(game.startedAt);
}

/** A past game is entered by date alone, and is stored with no duration. */
export function hasStartTime(
  game: Pick<Game, "status" | "startedAt">,
  finishedAt: string,
): boolean {
  return game.status === "live" || finishedAt !== game.startedAt;
}
