import { expect, test } from "vitest";

import { createLinearScale } from "./createLinearScale";

test("a descending range puts greater values higher on the screen", () => {
  const scale = createLinearScale([-1, 3], [100, 20]);

  expect([-1, 0, 3].map(scale)).toEqual([100, 80, 20]);
});

test("a single value is centred", () => {
  expect(createLinearScale([0, 0], [40, 300])(0)).toBe(170);
});
