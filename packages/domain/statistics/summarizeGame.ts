import { isSteal } from "../end/endScore";
import type { End } from "../end/readEnds";
import { getClosedEnds } from "../game/gameProgress";
import type { Game } from "../game/readGame";
import { type GameResult, getGameResult } from "../game/side";
import { SHOT_POINTS, type ShotInput } from "../shot/shotRecord";
import { EMPTY_GAME_COUNTS, type GameCounts, type ResultCounts } from "./gameCounts";
import { type GamePhase, getResultCountKey, getShotType } from "./shooting";

type HammerOutcome = "Converted" | "Forced" | "Blanked" | "Stolen";

const RESULT_COUNT_KEYS: Record<GameResult, keyof ResultCounts> = {
  win: "wins",
  loss: "losses",
  tie: "ties",
};

/** Splits 6 ends 2-2-2, 8 ends 3-2-3 and 10 ends 3-4-3. Extra ends are late. */
function getGamePhase(endNumber: number, plannedEnds: number): GamePhase {
  const outerEndCount = Math.round(plannedEnds / 3);
  if (endNumber <= outerEndCount) return "early";
  return endNumber > plannedEnds - outerEndCount ? "late" : "middle";
}

function getHammerOutcome(end: End): HammerOutcome {
  if (end.scorer === "blank") return "Blanked";
  if (isSteal(end)) return "Stolen";
  return end.points === 1 ? "Forced" : "Converted";
}

function countShot(counts: GameCounts, { call, turn, result }: ShotInput, phase: GamePhase): void {
  for (const group of [getShotType(call, turn), phase]) {
    counts[`${group}Shots`] += 1;
    counts[`${group}Points`] += SHOT_POINTS[result];
  }
  counts[getResultCountKey(call, result)] += 1;
}

export function summarizeGame(game: Game): GameCounts {
  const counts = { ...EMPTY_GAME_COUNTS, pointsFor: game.score.us, pointsAgainst: game.score.them };
  if (game.status === "final") counts[RESULT_COUNT_KEYS[getGameResult(game.score)]] = 1;

  for (const end of getClosedEnds(game)) {
    counts[`${end.hammer}Hammer${getHammerOutcome(end)}`] += 1;
  }
  for (const end of game.ends) {
    const phase = getGamePhase(end.number, game.plannedEnds);
    for (const shot of end.shots) countShot(counts, shot, phase);
  }
  return counts;
}
