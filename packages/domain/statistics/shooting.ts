import { SHOT_POINTS, type ShotCall, type ShotResult, type ShotTurn } from "../shot/shotRecord";
import type { GameCountKey, GameCounts } from "./gameCounts";
import { calculatePercent } from "./ratio";

/** The four combinations of call and turn. */
export const SHOT_TYPES = ["drawIn", "drawOut", "hitIn", "hitOut"] as const;
export const GAME_PHASES = ["early", "middle", "late"] as const;

export type ShotType = (typeof SHOT_TYPES)[number];
export type GamePhase = (typeof GAME_PHASES)[number];
export type ShootingSplit = "overall" | ShotCall | ShotTurn | ShotType | GamePhase;

export type Shooting = {
  shotCount: number;
  points: number;
  maxPoints: number;
  percent: number | null;
};

export function getShotType(call: ShotCall, turn: ShotTurn): ShotType {
  return turn === "in" ? `${call}In` : `${call}Out`;
}

export function getResultCountKey(call: ShotCall, result: ShotResult): GameCountKey {
  return call === "draw" ? `${result}Draws` : `${result}Hits`;
}

/** Returns the counted groups that together make up `split`. */
function getSplitGroups(split: ShootingSplit): readonly (ShotType | GamePhase)[] {
  switch (split) {
    case "overall":
      return SHOT_TYPES;
    case "draw":
    case "hit":
      return [getShotType(split, "in"), getShotType(split, "out")];
    case "in":
    case "out":
      return [getShotType("draw", split), getShotType("hit", split)];
    default:
      return [split];
  }
}

export function calculateShooting(counts: GameCounts, split: ShootingSplit = "overall"): Shooting {
  const groups = getSplitGroups(split);
  const shotCount = groups.reduce((total, group) => total + counts[`${group}Shots`], 0);
  const points = groups.reduce((total, group) => total + counts[`${group}Points`], 0);
  const maxPoints = shotCount * SHOT_POINTS.perfect;
  return { shotCount, points, maxPoints, percent: calculatePercent(points, maxPoints) };
}
