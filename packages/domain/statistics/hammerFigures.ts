import { getOtherSide, type Side } from "../game/side";
import type { GameCounts } from "./gameCounts";
import { createRatio, type Ratio } from "./ratio";

/** One team's figures. `docs/statistics.md` defines each. */
export type HammerFigures = {
  conversion: Ratio;
  forces: number;
  steals: number;
  forceEfficiency: Ratio;
  stealEfficiency: Ratio;
  /** Lower is better. */
  stealDefence: Ratio;
};

type HammerEnds = { converted: number; forced: number; stolen: number; closed: number };

function countHammerEnds(counts: GameCounts, side: Side): HammerEnds {
  const converted = counts[`${side}HammerConverted`];
  const forced = counts[`${side}HammerForced`];
  const stolen = counts[`${side}HammerStolen`];
  const closed = converted + forced + stolen + counts[`${side}HammerBlanked`];
  return { converted, forced, stolen, closed };
}

export function calculateHammerFigures(counts: GameCounts, side: Side): HammerFigures {
  const own = countHammerEnds(counts, side);
  const other = countHammerEnds(counts, getOtherSide(side));
  return {
    conversion: createRatio(own.converted, own.converted + own.forced + own.stolen),
    forces: other.forced,
    steals: other.stolen,
    forceEfficiency: createRatio(other.forced, other.forced + other.converted),
    stealEfficiency: createRatio(other.stolen, other.closed),
    stealDefence: createRatio(own.stolen, own.closed),
  };
}
