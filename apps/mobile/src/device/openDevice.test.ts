import { randomUUID } from "node:crypto";

import { createFakeClock } from "@shotstone/dev/fakeClock";
import { createFakeCloud } from "@shotstone/dev/fakeCloudStore";
import { openSqlJsDatabase } from "@shotstone/dev/sqlJsDatabase";
import { expect, test, vi } from "vitest";

import { openDevice } from "./openDevice";

test("a failure after the database has opened closes the connection", async () => {
  const database = await openSqlJsDatabase();
  const close = vi.spyOn(database, "close");
  const services = {
    openDatabase: async () => database,
    keyValueStorage: { getItem: () => Promise.reject(new Error("storage is unavailable")) },
    cloudStore: createFakeCloud().createStore("phone"),
    clock: createFakeClock(),
    createId: randomUUID,
  };

  await expect(openDevice(services)).rejects.toThrow("storage is unavailable");

  expect(close).toHaveBeenCalledOnce();
});
