import { expect, test } from "vitest";

import { getSyncPhase } from "./getSyncPhase";

const IDLE_STATE = {
  enabled: true,
  cause: null,
  lastSyncAt: "2027-01-08T01:00:00.000Z",
  isSyncing: false,
  downloadedCount: null,
  pendingCount: 0,
  refusedCount: 0,
  rejectedCount: 0,
};

test.each([
  [{}, "upToDate"],
  [{ enabled: false, pendingCount: 3 }, "off"],
  [{ enabled: false, cause: "accountChanged" }, "accountChanged"],
  [{ cause: "offline", isSyncing: true, pendingCount: 3 }, "offline"],
  [{ lastSyncAt: null }, "checking"],
  [{ isSyncing: true }, "checking"],
  [{ lastSyncAt: null, isSyncing: true, downloadedCount: 1000 }, "downloading"],
  [{ pendingCount: 3, refusedCount: 1 }, "uploading"],
  [{ pendingCount: 1, refusedCount: 1 }, "incomplete"],
  [{ rejectedCount: 1 }, "incomplete"],
])("the idle state with %j is %s", (changes, expectedPhase) => {
  expect(getSyncPhase({ ...IDLE_STATE, ...changes })).toBe(expectedPhase);
});
