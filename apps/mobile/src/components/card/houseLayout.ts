import {
  type GameCounts,
  getResultCountKey,
  SHOT_CALLS,
  SHOT_RESULTS,
  type ShotCall,
  type ShotResult,
} from "@shotstone/domain";

import { HOUSE_RADII } from "../game";

/** The diameter of the circle that contains a marker, in the units of `HOUSE_RADII`. */
export const DOT_DIAMETER = 0.68;

const { button, fourFoot, eightFoot, twelveFoot, bounds } = HOUSE_RADII;

/** The radii of the semicircles that hold each result's dots, in the order that they fill. */
const ARC_RADII: Record<ShotResult, number[]> = {
  perfect: [button * 0.4, button * 0.78],
  good: [(button + fourFoot) / 2],
  fair: [(fourFoot + eightFoot) / 2],
  poor: [(eightFoot + twelveFoot) / 2],
  miss: [(twelveFoot + bounds) / 2],
};

type Point = { x: number; y: number };

export type HouseDot = Point & { call: ShotCall; result: ShotResult };

function calculateArcCapacity(radius: number): number {
  const anglePerDot = 2 * Math.asin(DOT_DIAMETER / 2 / radius);
  return Math.floor(Math.PI / anglePerDot);
}

/** Half a step is left at each end, so a dot clears its mirror image across the centre line. */
function distributeOnArc(dotCount: number, radius: number): Point[] {
  return Array.from({ length: dotCount }, (_, index) => {
    const angle = ((index + 0.5) * Math.PI) / dotCount;
    return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
  });
}

function layOutZone(call: ShotCall, result: ShotResult, dotCount: number): HouseDot[] {
  const points: Point[] = [];
  for (const radius of ARC_RADII[result]) {
    const arcDotCount = Math.min(dotCount - points.length, calculateArcCapacity(radius));
    points.push(...distributeOnArc(arcDotCount, radius));
  }
  return points.map(({ x, y }) => ({ call, result, x: call === "draw" ? -x : x, y }));
}

/** Returns the smallest scale at which every zone's dots fit. */
export function calculateShotsPerDot(counts: GameCounts): number {
  const zoneScales = SHOT_RESULTS.flatMap((result) => {
    const capacity = ARC_RADII[result].reduce(
      (sum, radius) => sum + calculateArcCapacity(radius),
      0,
    );
    return SHOT_CALLS.map((call) => counts[getResultCountKey(call, result)] / capacity);
  });
  return Math.ceil(Math.max(1, ...zoneScales));
}

/** Positions draws left of the centre line and hits right of it, each in the ring of its result. */
export function layOutHouseDots(counts: GameCounts): HouseDot[] {
  const shotsPerDot = calculateShotsPerDot(counts);
  return SHOT_CALLS.flatMap((call) =>
    SHOT_RESULTS.flatMap((result) => {
      const shotCount = counts[getResultCountKey(call, result)];
      return layOutZone(call, result, Math.round(shotCount / shotsPerDot));
    }),
  );
}
