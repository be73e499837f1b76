import type { ProgressListener } from "@shotstone/sync";

/** Returns the listeners for two consecutive steps, of which the first takes `firstFraction`. */
export function splitProgress(
  onProgress: ProgressListener | undefined,
  firstFraction: number,
): [ProgressListener, ProgressListener] {
  return [
    (fraction) => onProgress?.(fraction * firstFraction),
    (fraction) => onProgress?.(firstFraction + fraction * (1 - firstFraction)),
  ];
}
