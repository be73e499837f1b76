import type { GameFormat } from "../game/gameRecord";
import { getOtherSide, SIDES, type Side } from "../game/side";

export const SCORERS = [...SIDES, "blank"] as const;

export type Scorer = (typeof SCORERS)[number];

export type EndScore = { scorer: Scorer; points: number };

/** A team can score at most the number of stones that it has in play. */
export const MAX_END_POINTS: Record<GameFormat, number> = { fours: 8, doubles: 6 };

/** Returns why `points` is impossible for `scorer`, or null if the pair is valid. */
export function findPointsError(
  scorer: Scorer | null,
  points: number,
  maxPoints: number,
): string | null {
  const suffix = `when scorer is ${JSON.stringify(scorer)}, received ${points}`;
  if (scorer === null || scorer === "blank") {
    return points === 0 ? null : `points must be 0 ${suffix}`;
  }
  const isInRange = Number.isInteger(points) && points >= 1 && points <= maxPoints;
  return isInRange ? null : `points must be between 1 and ${maxPoints} ${suffix}`;
}

/** Returns the side with the hammer after an end that `hammer` started with it. */
export function getNextHammer(hammer: Side, scorer: Scorer | null, gameFormat: GameFormat): Side {
  if (scorer === null) return hammer;
  if (scorer === "blank") return gameFormat === "doubles" ? getOtherSide(hammer) : hammer;
  return getOtherSide(scorer);
}

export function isSteal(end: { scorer: Scorer | null; hammer: Side }): boolean {
  return end.scorer === getOtherSide(end.hammer);
}

export function getEndPoints(end: { scorer: Scorer | null; points: number }, side: Side): number {
  return end.scorer === side ? end.points : 0;
}
