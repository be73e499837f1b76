import {
  type EndScore,
  type GameSetup,
  getEndPoints,
  getNextHammer,
  getOtherSide,
  SHOT_CALLS,
  SHOT_RESULTS,
  SHOT_TURNS,
  type ShotInput,
  type Side,
} from "@shotstone/domain";

import type { EndScript } from "./playSampleGame";
import type { Random } from "./random";

const SHOTS_PER_END = { fours: 2, doubles: 3 };
const RESULT_WEIGHTS = [42, 29, 15, 8, 6];
const OUT_TURN_DRAW_RESULT_WEIGHTS = [20, 27, 23, 16, 14];
const CONCESSION_MARGIN = 6;

/** The sample player is a good club curler whose out-turn draw needs practice. */
export function createRandomShot(random: Random): ShotInput {
  const call = random.pickItem(SHOT_CALLS, [56, 44]);
  const turn = random.pickItem(SHOT_TURNS);
  const weights = call === "draw" && turn === "out" ? OUT_TURN_DRAW_RESULT_WEIGHTS : RESULT_WEIGHTS;
  return { call, turn, result: random.pickItem(SHOT_RESULTS, weights) };
}

function createRandomScore(hammer: Side, random: Random): EndScore {
  const stealWeight = hammer === "us" ? 24 : 33;
  const scorer = random.pickItem([hammer, getOtherSide(hammer), "blank"] as const, [
    64,
    stealWeight,
    7,
  ]);
  if (scorer === "blank") return { scorer, points: 0 };

  const weights = scorer === hammer ? [48, 34, 14, 4] : [72, 23, 5, 0];
  return { scorer, points: random.pickItem([1, 2, 3, 4], weights) };
}

/** Plays the planned ends, unless a team is far enough behind late in the game to shake hands. */
export function createRandomEnds(setup: GameSetup, random: Random): EndScript[] {
  const ends: EndScript[] = [];
  let hammer = setup.hammerFirstEnd;
  let scoreDifference = 0;

  while (ends.length < setup.plannedEnds) {
    const isLate = ends.length >= setup.plannedEnds - 2;
    if (isLate && Math.abs(scoreDifference) >= CONCESSION_MARGIN) break;

    const shots = Array.from({ length: SHOTS_PER_END[setup.gameFormat] }, () =>
      createRandomShot(random),
    );
    const score = createRandomScore(hammer, random);
    ends.push({ shots, score });
    hammer = getNextHammer(hammer, score.scorer, setup.gameFormat);
    scoreDifference += getEndPoints(score, "us") - getEndPoints(score, "them");
  }
  return ends;
}
