import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createFakeCloud } from "../fakeCloudStore";
import { historyArbitrary } from "./testing/historyArbitrary";
import { runHistory } from "./testing/runHistory";

function readIntegerVariable(name, defaultValue) {
  const value = Number(process.env[name] || defaultValue);
  if (Number.isInteger(value) && value > 0) return value;
  throw new Error(`${name} must be a positive integer, received "${process.env[name]}"`);
}

const defaultRunCount = import.meta.env.MODE === "exhaustive" ? 10_000 : 200;
const numRuns = readIntegerVariable("SIMULATION_RUN_COUNT", defaultRunCount);
const seed = readIntegerVariable("SIMULATION_SEED", 1);

// No timeout or jittered retry fires by itself, so a history depends on its seed alone.
beforeEach(() => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
});

afterEach(() => {
  vi.useRealTimers();
});

function createHistoryProperty(createCloud) {
  return fc.asyncProperty(historyArbitrary, async (history) => {
    vi.clearAllTimers();
    await runHistory(history, createCloud({ pageSize: history.pageSize }));
  });
}

/** A known bug: it lists by `updatedAt`, so it skips a record that is uploaded late. */
function createCloudWithTimestampCursor() {
  const cloud = createFakeCloud();
  async function listRecords(sinceCursor) {
    const sinceTimestamp = sinceCursor ?? "0";
    const records = cloud.getRecords().filter(({ updatedAt }) => updatedAt >= sinceTimestamp);
    const timestamps = records.map(({ updatedAt }) => updatedAt).sort();
    const payloads = records.map((record) => JSON.stringify(record));
    return { payloads, cursor: timestamps.at(-1) ?? sinceTimestamp, hasMore: false };
  }
  return { createStore: (deviceName) => ({ ...cloud.createStore(deviceName), listRecords }) };
}

test(`three devices agree and lose nothing in ${numRuns} histories with faults`, {
  timeout: 60_000 + numRuns * 1_000,
}, async () => {
  await fc.assert(createHistoryProperty(createFakeCloud), { seed, numRuns });
});

test("the simulation fails with the cursor replaced by a timestamp filter", async () => {
  const property = createHistoryProperty(createCloudWithTimestampCursor);

  const result = await fc.check(property, { seed: 1, numRuns: 200, endOnFailure: true });

  expect(result.errorInstance.message).toContain("devices disagree");
});
