import { getEndPoints } from "../end/endScore";
import { getClosedEnds } from "../game/gameProgress";
import type { Game } from "../game/readGame";

export type MomentumPoint = { endNumber: number; scoreDifference: number };

/** Returns us − them before the first end (`endNumber` 0) and after each closed end. */
export function calculateMomentum(game: Game): MomentumPoint[] {
  let scoreDifference = 0;
  const points: MomentumPoint[] = [{ endNumber: 0, scoreDifference }];
  for (const end of getClosedEnds(game)) {
    scoreDifference += getEndPoints(end, "us") - getEndPoints(end, "them");
    points.push({ endNumber: end.number, scoreDifference });
  }
  return points;
}
