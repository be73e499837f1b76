import { getEndPoints, isSteal } from "../end/endScore";
import type { End } from "../end/readEnds";
import type { Game } from "./readGame";
import type { Side } from "./side";

export type LinescoreCell = {
  /** The points, "X" for an end that a final game did not score, or "" for an end still to come. */
  text: string;
  points: number;
  hasHammer: boolean;
  isSteal: boolean;
};

export type LinescoreColumn = Record<Side, LinescoreCell> & { endNumber: number; isOpen: boolean };

function buildCell(game: Game, end: End | undefined, side: Side): LinescoreCell {
  if (!end || end.scorer === null) {
    const isOpen = end !== undefined && end.id === game.openEnd?.id;
    return {
      text: game.status === "live" ? "" : "X",
      points: 0,
      hasHammer: isOpen && end.hammer === side,
      isSteal: false,
    };
  }
  const points = getEndPoints(end, side);
  return {
    text: String(points),
    points,
    hasHammer: end.hammer === side,
    isSteal: end.scorer === side && isSteal(end),
  };
}

/** Returns one column per planned end, plus one per extra end. */
export function buildLinescore(game: Game): LinescoreColumn[] {
  const columnCount = Math.max(game.plannedEnds, game.ends.length);
  return Array.from({ length: columnCount }, (_, index) => ({
    endNumber: index + 1,
    isOpen: game.openEnd?.number === index + 1,
    us: buildCell(game, game.ends[index], "us"),
    them: buildCell(game, game.ends[index], "them"),
  }));
}
