import { expect, test } from "vitest";

import { calculatePercent, calculateShooting, sumGameCounts, summarizeGame } from "../index";
import { buildGame } from "../testing/buildGame";

function countShots(...shots) {
  return summarizeGame(buildGame({ ends: [{ shots }] }));
}

test("a percentage exactly on a half rounds up", () => {
  expect(calculatePercent(23, 40)).toBe(58);
});

test.each([
  ["perfect", 100],
  ["good", 75],
  ["fair", 50],
  ["poor", 25],
  ["miss", 0],
])("a %s shot scores %i percent", (result, expected) => {
  expect(calculateShooting(countShots(`draw in ${result}`)).percent).toBe(expected);
});

test.each([
  ["overall", 58],
  ["draw", 88],
  ["hit", 0],
  ["in", 50],
  ["out", 75],
  ["drawIn", 100],
  ["hitOut", null],
])("the %s split counts only its own shots", (split, expected) => {
  const counts = countShots("draw in perfect", "draw out good", "hit in miss");

  expect(calculateShooting(counts, split).percent).toBe(expected);
});

test("a total over games adds points instead of averaging percentages", () => {
  const counts = sumGameCounts([
    countShots("draw in perfect"),
    countShots("hit in miss", "hit in miss", "hit in miss"),
  ]);

  expect(calculateShooting(counts).percent).toBe(25);
});

test.each([
  { plannedEnds: 6, endCount: 6, expected: [2, 2, 2] },
  { plannedEnds: 8, endCount: 8, expected: [3, 2, 3] },
  { plannedEnds: 10, endCount: 10, expected: [3, 4, 3] },
  { plannedEnds: 8, endCount: 9, expected: [3, 2, 4] },
])(
  "$endCount of $plannedEnds ends split into early, middle and late as $expected",
  ({ plannedEnds, endCount, expected }) => {
    const ends = Array(endCount).fill({ scorer: "blank", shots: ["draw in good"] });

    const counts = summarizeGame(buildGame({ plannedEnds, ends }));

    expect([counts.earlyShots, counts.middleShots, counts.lateShots]).toEqual(expected);
  },
);
