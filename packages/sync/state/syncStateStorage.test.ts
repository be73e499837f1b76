import { expect, test } from "vitest";

import { createSyncStateStorage } from "./syncStateStorage";

function createStorage(initialJson) {
  let storedJson = initialJson;
  const keyValueStorage = {
    getItem: async () => storedJson,
    async setItem(_key, json) {
      storedJson = json;
    },
  };
  return createSyncStateStorage(keyValueStorage, "syncState");
}

test("a saved state is loaded again", async () => {
  const storage = createStorage(null);
  const state = { enabled: true, lastSyncAt: "2027-01-08T01:00:00.000Z", cause: "offline" };

  await storage.saveState(state);

  expect(await storage.loadState()).toEqual(state);
});

test.each([null, "{truncated", '{"enabled":"yes"}'])("sync is off for %s", async (json) => {
  const state = await createStorage(json).loadState();

  expect(state).toEqual({ enabled: false, lastSyncAt: null, cause: null });
});
