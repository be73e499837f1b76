import { expect, test } from "vitest";

import { calculateRetryDelay } from "./calculateRetryDelay";

test.each([
  [1, 0, 1_000],
  [1, 1, 2_000],
  [2, 1, 4_000],
  [5, 0.5, 24_000],
  [6, 1, 60_000],
  [5_000, 0, 30_000],
  [5_000, 1, 60_000],
])("failure %i with jitter %d waits %i ms", (failureCount, jitter, expectedDelayMs) => {
  expect(calculateRetryDelay(failureCount, jitter)).toBe(expectedDelayMs);
});
