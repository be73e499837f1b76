import { EMPTY_GAME_COUNTS, getResultCountKey, SHOT_CALLS, SHOT_RESULTS } from "@shotstone/domain";
import fc from "fast-check";

import { HOUSE_RADII } from "../game";
import { calculateShotsPerDot, DOT_DIAMETER, layOutHouseDots } from "./houseLayout";

const DOT_RADIUS = DOT_DIAMETER / 2;
const { button, fourFoot, eightFoot, twelveFoot, bounds } = HOUSE_RADII;
const RING_BOUNDS = {
  perfect: [0, button],
  good: [button, fourFoot],
  fair: [fourFoot, eightFoot],
  poor: [eightFoot, twelveFoot],
  miss: [twelveFoot, bounds],
};
const ZONES = SHOT_CALLS.flatMap((call) => SHOT_RESULTS.map((result) => ({ call, result })));

// The maximum shot count of a zone stands for a game, a season or a lifetime.
const countsArbitrary = fc.constantFrom(10, 100, 10_000).chain((maxShotCount) => {
  const keys = ZONES.map(({ call, result }) => getResultCountKey(call, result));
  return fc.record(Object.fromEntries(keys.map((key) => [key, fc.nat(maxShotCount)])));
});

function assertForAnyCounts(predicate) {
  const property = fc.property(countsArbitrary, (counts) =>
    predicate(layOutHouseDots(counts), counts),
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test("dots never overlap", () => {
  assertForAnyCounts((dots) =>
    dots.every((dot, index) =>
      dots.slice(0, index).every(({ x, y }) => Math.hypot(dot.x - x, dot.y - y) >= DOT_DIAMETER),
    ),
  );
});

test("each dot lies wholly in the ring of its result", () => {
  assertForAnyCounts((dots) =>
    dots.every(({ result, x, y }) => {
      const [innerRadius, outerRadius] = RING_BOUNDS[result];
      const distance = Math.hypot(x, y);
      return distance - DOT_RADIUS >= innerRadius && distance + DOT_RADIUS <= outerRadius;
    }),
  );
});

test("draws lie wholly left of the centre line and hits wholly right of it", () => {
  assertForAnyCounts((dots) =>
    dots.every(({ call, x }) => (call === "draw" ? x <= -DOT_RADIUS : x >= DOT_RADIUS)),
  );
});

test("each zone's dots are within half a dot of its shots at the stated scale", () => {
  assertForAnyCounts((dots, counts) =>
    ZONES.every(({ call, result }) => {
      const dotCount = dots.filter((dot) => dot.call === call && dot.result === result).length;
      const shotCount = counts[getResultCountKey(call, result)];
      return Math.abs(dotCount - shotCount / calculateShotsPerDot(counts)) <= 0.5;
    }),
  );
});

test("the same counts give the same dots", () => {
  assertForAnyCounts((dots, counts) => expect(layOutHouseDots({ ...counts })).toEqual(dots));
});

test.each([
  { perfectDraws: 0, shotsPerDot: 1, dotCount: 0 },
  { perfectDraws: 9, shotsPerDot: 1, dotCount: 9 },
  { perfectDraws: 10, shotsPerDot: 2, dotCount: 5 },
])("$perfectDraws perfect draws are $dotCount dots", ({ perfectDraws, shotsPerDot, dotCount }) => {
  const counts = { ...EMPTY_GAME_COUNTS, perfectDraws };

  expect([calculateShotsPerDot(counts), layOutHouseDots(counts).length]).toEqual([
    shotsPerDot,
    dotCount,
  ]);
});
