import { expect, test } from "vitest";

import { calculateHammerFigures, summarizeGame } from "../index";
import { buildGame } from "../testing/buildGame";

const COUNTS = summarizeGame(
  buildGame({
    hammerFirstEnd: "us",
    ends: [
      { scorer: "blank" }, // Our hammer.
      { scorer: "them", points: 1 }, // Our hammer, stolen.
      { scorer: "us", points: 2 }, // Our hammer, converted.
      { scorer: "us", points: 3 }, // Their hammer, stolen.
      { scorer: "them", points: 1 }, // Their hammer, forced.
      { scorer: "us", points: 1 }, // Our hammer, forced.
      { scorer: "them", points: 2 }, // Their hammer, converted.
    ],
  }),
);

test.each([
  ["conversion", "leaves out blank ends", { count: 1, total: 3, percent: 33 }],
  ["forces", "counts the opponent's single points with the hammer", 1],
  ["steals", "counts ends, not points", 1],
  [
    "forceEfficiency",
    "is over the ends the opponent scored with the hammer",
    { count: 1, total: 2, percent: 50 },
  ],
  ["stealEfficiency", "is over all ends without the hammer", { count: 1, total: 3, percent: 33 }],
  ["stealDefence", "includes blank ends", { count: 1, total: 4, percent: 25 }],
])("%s %s", (figure, _rule, expected) => {
  expect(calculateHammerFigures(COUNTS, "us")[figure]).toEqual(expected);
});

test("the opponent's figures are over the opponent's hammer ends", () => {
  expect(calculateHammerFigures(COUNTS, "them").stealDefence.total).toBe(3);
});

test("a team that never had the hammer has no conversion percentage", () => {
  const counts = summarizeGame(
    buildGame({ hammerFirstEnd: "them", ends: [{ scorer: "us", points: 1 }] }),
  );

  expect(calculateHammerFigures(counts, "us").conversion.percent).toBeNull();
});
