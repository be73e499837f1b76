import { expect, test } from "vitest";

import { mapInBatches } from "./mapInBatches";

test("each batch is mapped with the index of its first item", async () => {
  const results = await mapInBatches(["a", "b", "c"], (batch, index) => `${index}:${batch}`, {
    batchSize: 2,
  });

  expect(results).toEqual(["0:a,b", "2:c"]);
});

test("a pending timer runs between two batches", async () => {
  const events = [];
  setTimeout(() => events.push("timer"), 0);

  await mapInBatches(["first", "second"], (batch) => events.push(...batch), { batchSize: 1 });

  expect(events).toEqual(["first", "timer", "second"]);
});
