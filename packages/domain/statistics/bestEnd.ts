import { isSteal } from "../end/endScore";
import type { End } from "../end/readEnds";
import type { Game } from "../game/readGame";

function compareBestFirst(first: End, second: End): number {
  return (
    second.points - first.points ||
    Number(isSteal(second)) - Number(isSteal(first)) ||
    first.number - second.number
  );
}

/** Returns our highest-scoring end. A steal wins a tie, then the earlier end. */
export function findBestEnd(game: Game): End | null {
  return game.ends.filter((end) => end.scorer === "us").sort(compareBestFirst)[0] ?? null;
}
