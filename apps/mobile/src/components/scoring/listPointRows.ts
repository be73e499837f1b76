import { type GameFormat, MAX_END_POINTS } from "@shotstone/domain";

/** Returns the counts that an end can be worth, as the two rows of a picker. */
export function listPointRows(gameFormat: GameFormat): number[][] {
  const counts = Array.from({ length: MAX_END_POINTS[gameFormat] }, (_, index) => index + 1);
  return [counts.slice(0, counts.length / 2), counts.slice(counts.length / 2)];
}
