import { buildRecord } from "@shotstone/sync/testing/buildRecords";
import { expect, test, vi } from "vitest";

import { createCloudKitStore } from "./cloudKitStore";

test("a listing resolves to the page in the native result", async () => {
  const page = { payloads: ["{}"], cursor: "change-token", hasMore: false };
  const store = createCloudKitStore({ listRecords: async () => ({ value: page }) });

  expect(await store.listRecords(null)).toEqual(page);
});

test("a record is passed to the native module as JSON", async () => {
  const putRecord = vi.fn(async () => ({ value: null }));
  const record = buildRecord();

  await createCloudKitStore({ putRecord }).putRecord(record);

  expect(putRecord).toHaveBeenCalledWith(JSON.stringify(record));
});

test("a native failure rejects with its code and retry-after", async () => {
  const error = { code: "unavailable", message: "requestRateLimited", retryAfterMs: 12_000 };
  const store = createCloudKitStore({ putRecord: async () => ({ error }) });

  await expect(store.putRecord(buildRecord())).rejects.toMatchObject({
    name: "CloudError",
    code: "unavailable",
    retryAfterMs: 12_000,
  });
});
