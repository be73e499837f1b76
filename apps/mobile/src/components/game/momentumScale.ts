import type { MomentumPoint } from "@shotstone/domain";

/** Returns the chart's vertical domain, which has room on both sides of zero. */
export function calculateMomentumDomain(momentum: MomentumPoint[]): [min: number, max: number] {
  const differences = momentum.map((point) => point.scoreDifference);
  return [Math.min(-1, ...differences), Math.max(1, ...differences)];
}

export function formatScoreDifference(scoreDifference: number): string {
  return `${scoreDifference > 0 ? "+" : "−"}${Math.abs(scoreDifference)}`;
}
