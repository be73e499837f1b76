import { expect, test } from "vitest";

import { buildGame } from "../testing/buildGame";
import { calculateMomentum } from "./momentum";

test("momentum starts at zero and follows the score difference", () => {
  const game = buildGame({
    ends: [{ scorer: "them", points: 1 }, { scorer: "blank" }, { scorer: "us", points: 3 }],
  });

  expect(calculateMomentum(game).map((point) => point.scoreDifference)).toEqual([0, -1, -1, 2]);
});

test("the open end adds no point to the momentum", () => {
  expect(calculateMomentum(buildGame({ isFinished: false }))).toHaveLength(1);
});
