import { createRandom } from "@shotstone/dev/sampleData/random";
import { describe, expect, test } from "vitest";

import { findPracticeFocus, SHOT_RESULTS, summarizeGame } from "../index";
import { buildGame } from "../testing/buildGame";

const SEASON_COUNT = 1000;
const SEED = 7;

const SHOT_TYPES = {
  drawIn: { call: "draw", turn: "in" },
  drawOut: { call: "draw", turn: "out" },
  hitIn: { call: "hit", turn: "in" },
  hitOut: { call: "hit", turn: "out" },
};

// The share of each shot type. A lead throws few hits.
const THIRD_SHOT_WEIGHTS = [30, 26, 24, 20];
const LEAD_SHOT_WEIGHTS = [45, 39, 8, 8];

// By shooting percentage, the share of Perfect, Good, Fair, Poor and Miss.
const RESULT_WEIGHTS = {
  20: [5, 6, 11, 20, 58],
  40: [16, 15, 17, 17, 35],
  55: [28, 20, 17, 14, 21],
  60: [34, 20, 16, 12, 18],
  65: [40, 20, 15, 10, 15],
  75: [52, 19, 14, 7, 8],
  85: [68, 16, 8, 4, 4],
};

const ONE_END_GAME = buildGame({ ends: [{ scorer: "blank" }] });

function countShots(shots) {
  return summarizeGame({ ...ONE_END_GAME, ends: [{ ...ONE_END_GAME.ends[0], shots }] });
}

function createShots(count, shotType, result) {
  return Array(count).fill({ ...SHOT_TYPES[shotType], result });
}

/** Returns the shot type that each simulated season is told to practise, or null. */
function simulateSeasons({ percent, hitOutPercent = percent, shotCount, shotWeights }) {
  const random = createRandom(SEED);
  function createRandomShot() {
    const shotType = random.pickItem(Object.keys(SHOT_TYPES), shotWeights);
    const resultWeights = RESULT_WEIGHTS[shotType === "hitOut" ? hitOutPercent : percent];
    return { ...SHOT_TYPES[shotType], result: random.pickItem(SHOT_RESULTS, resultWeights) };
  }
  return Array.from({ length: SEASON_COUNT }, () => {
    const counts = countShots(Array.from({ length: shotCount }, createRandomShot));
    return findPracticeFocus(counts)?.shotType ?? null;
  });
}

test("names the weakest shot with its percentage and that of the others", () => {
  const counts = countShots([
    ...createShots(20, "drawOut", "poor"),
    ...createShots(20, "hitIn", "fair"),
    ...createShots(20, "drawIn", "perfect"),
  ]);

  expect(findPracticeFocus(counts)).toMatchObject({
    shotType: "drawOut",
    shooting: { percent: 25, shotCount: 20 },
    otherShooting: { percent: 75, shotCount: 40 },
  });
});

test.each([
  ["there are no shots", []],
  [
    "the weak shot was thrown 19 times",
    [...createShots(19, "drawOut", "miss"), ...createShots(80, "drawIn", "perfect")],
  ],
  [
    "the other shots were thrown 19 times",
    [...createShots(80, "drawOut", "miss"), ...createShots(19, "drawIn", "perfect")],
  ],
  [
    "every shot has the same rating",
    [...createShots(40, "drawOut", "good"), ...createShots(40, "drawIn", "good")],
  ],
])("names nothing when %s", (_, shots) => {
  expect(findPracticeFocus(countShots(shots))).toBeNull();
});

describe.each([40, 60, 75, 85])("in 1,000 seasons of a player who shoots %i", (percent) => {
  test.each([
    { position: "third", shotCount: 100, shotWeights: THIRD_SHOT_WEIGHTS },
    { position: "third", shotCount: 300, shotWeights: THIRD_SHOT_WEIGHTS },
    { position: "lead", shotCount: 300, shotWeights: LEAD_SHOT_WEIGHTS },
  ])("a $position with no weakness over $shotCount shots gets advice in at most 100", (player) => {
    const shotTypes = simulateSeasons({ ...player, percent });

    expect(shotTypes.filter((shotType) => shotType !== null).length).toBeLessThanOrEqual(100);
  });

  test("a 20-point weakness over 300 shots is named in at least 800", () => {
    const player = { percent, hitOutPercent: percent - 20, shotWeights: THIRD_SHOT_WEIGHTS };

    const shotTypes = simulateSeasons({ ...player, shotCount: 300 });

    expect(shotTypes.filter((shotType) => shotType === "hitOut").length).toBeGreaterThanOrEqual(
      800,
    );
  });
});
