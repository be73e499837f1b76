import { describe, expect, test } from "vitest";

import { calculatePercentRange, selectDateLabels } from "./trendAxes";

test.each([
  { percents: [28, 47], expected: [20, 50] },
  { percents: [61, 88], expected: [60, 90] },
  { percents: [0, 0], expected: [0, 20] },
  { percents: [100, 100], expected: [80, 100] },
])("the axis for $percents is $expected", ({ percents, expected }) => {
  expect(calculatePercentRange(percents.map((percent) => ({ percent })))).toEqual(expected);
});

describe("selectDateLabels", () => {
  const october = { text: "Oct", x: 40 };

  test("labels a month at its first point only", () => {
    expect(selectDateLabels([october, { text: "Oct", x: 140 }], 300)).toEqual([october]);
  });

  test("skips a label that would overlap the previous one", () => {
    expect(selectDateLabels([october, { text: "Nov", x: 60 }], 300)).toEqual([october]);
  });

  test("keeps the last label inside the chart", () => {
    expect(selectDateLabels([{ text: "Jan", x: 298 }], 300)).toEqual([{ text: "Jan", x: 283 }]);
  });
});
