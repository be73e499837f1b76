import { type Game, getOtherSide, type Side } from "@shotstone/domain";

import type { ColorName } from "../../theme";

/** Dims the final score of the side that lost. */
export function getScoreColor({ status, score }: Game, side: Side): ColorName {
  if (status === "final" && score[side] < score[getOtherSide(side)]) return "textMuted";
  return side === "us" ? "us" : "text";
}
