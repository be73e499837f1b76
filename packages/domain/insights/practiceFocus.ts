import { SHOT_CALLS, SHOT_POINTS, SHOT_RESULTS } from "../shot/shotRecord";
import type { GameCounts } from "../statistics/gameCounts";
import {
  calculateShooting,
  getResultCountKey,
  SHOT_TYPES,
  type Shooting,
  type ShotType,
} from "../statistics/shooting";

const MIN_SHOT_COUNT = 20;

/** One-sided 1.5% for each of the four shot types, so about 6% for a player with no weakness. */
const MIN_Z_SCORE = 2.17;

export type PracticeFocus = { shotType: ShotType; shooting: Shooting; otherShooting: Shooting };

function calculateMeanPoints({ points, shotCount }: Shooting): number {
  return points / shotCount;
}

/** Returns the sample variance of the points of one shot. */
function calculatePointsVariance(counts: GameCounts): number {
  const overall = calculateShooting(counts);
  const meanPoints = calculateMeanPoints(overall);
  let sumOfSquares = 0;
  for (const call of SHOT_CALLS) {
    for (const result of SHOT_RESULTS) {
      const shotCount = counts[getResultCountKey(call, result)];
      sumOfSquares += shotCount * (SHOT_POINTS[result] - meanPoints) ** 2;
    }
  }
  return sumOfSquares / (overall.shotCount - 1);
}

/** A one-sided two-sample z-test on points per shot. */
function isGapSignificant({ shooting, otherShooting }: PracticeFocus, variance: number): boolean {
  const gap = calculateMeanPoints(otherShooting) - calculateMeanPoints(shooting);
  const standardError = Math.sqrt(
    variance / shooting.shotCount + variance / otherShooting.shotCount,
  );
  return gap > MIN_Z_SCORE * standardError;
}

function compareWithOtherShots(counts: GameCounts, shotType: ShotType): PracticeFocus {
  const otherCounts = { ...counts, [`${shotType}Shots`]: 0, [`${shotType}Points`]: 0 };
  return {
    shotType,
    shooting: calculateShooting(counts, shotType),
    otherShooting: calculateShooting(otherCounts),
  };
}

function hasEnoughShots({ shooting, otherShooting }: PracticeFocus): boolean {
  return shooting.shotCount >= MIN_SHOT_COUNT && otherShooting.shotCount >= MIN_SHOT_COUNT;
}

/** Returns the weakest call × turn, if it trails the other shots by more than chance explains. */
export function findPracticeFocus(counts: GameCounts): PracticeFocus | null {
  const [weakest] = SHOT_TYPES.map((shotType) => compareWithOtherShots(counts, shotType))
    .filter(hasEnoughShots)
    .sort(
      (first, second) => calculateMeanPoints(first.shooting) - calculateMeanPoints(second.shooting),
    );
  return weakest && isGapSignificant(weakest, calculatePointsVariance(counts)) ? weakest : null;
}
