import { buildGameRecords } from "@shotstone/domain/testing/buildGame";
import { describe, expect, test } from "vitest";

import { createFakeCloud } from "../../../dev/fakeCloudStore";
import { buildNewerVersion, buildRecord, buildRecords } from "../testing/buildRecords";
import { listAllPayloads, listNewestRecords } from "../testing/listAllPayloads";
import { startTestDrive } from "../testing/startTestDrive";

const PAGE_SIZE = 3;

async function setUpFakeCloud() {
  const cloud = createFakeCloud({ pageSize: PAGE_SIZE });
  return {
    store: cloud.createStore("phone"),
    otherStore: cloud.createStore("watch"),
    addRawPayload: cloud.addRawPayload,
    setAccount: (accountId) => cloud.setConditions({ accountId }),
    goOffline: () => cloud.setConditions({ offlineDeviceNames: ["phone"] }),
    exhaustQuota: () => cloud.setConditions({ failure: "cloudFull" }),
    limitRate: (retryAfterMs) => cloud.setConditions({ failure: "unavailable", retryAfterMs }),
  };
}

async function setUpDrive() {
  const paging = { maxPageSize: PAGE_SIZE, hasEmptyPages: true };
  const { server, createStore, setAccount } = await startTestDrive(paging);
  return {
    store: createStore(),
    otherStore: createStore(),
    addRawPayload: (content) => server.getFolder().createFile({ name: "raw.json", content }),
    setAccount,
    goOffline: server.close,
    exhaustQuota: () =>
      server.setFailure({
        status: 403,
        reason: "storageQuotaExceeded",
        appliesTo: (request) => request.method === "POST",
      }),
    limitRate: (retryAfterMs) =>
      server.setFailure({
        status: 429,
        reason: "rateLimitExceeded",
        retryAfterSeconds: retryAfterMs / 1_000,
      }),
  };
}

describe.each([
  ["fake cloud", setUpFakeCloud],
  ["Drive store", setUpDrive],
])("CloudStore contract: %s", (_storeName, setUp) => {
  test("an empty cloud lists nothing", async () => {
    const { store } = await setUp();

    expect(await store.listRecords(null)).toMatchObject({ payloads: [], hasMore: false });
  });

  test("a record put by one device is listed by another", async () => {
    const { store, otherStore } = await setUp();
    const record = buildRecord();

    await otherStore.putRecord(record);

    expect(await listNewestRecords(store)).toEqual([record]);
  });

  test("notes of the maximum length keep their accents, emoji and line breaks", async () => {
    const { store } = await setUp();
    const { details } = buildGameRecords({ details: { notes: 'é🥌\r\n--"\\.'.repeat(200) } });

    await store.putRecord(details);

    expect(await listNewestRecords(store)).toEqual([details]);
  });

  test("a listing of several pages contains every record", async () => {
    const { store } = await setUp();
    const records = buildRecords(10);

    for (const record of records) await store.putRecord(record);

    expect(new Set(await listNewestRecords(store))).toEqual(new Set(records));
  });

  test("a cursor lists only later uploads", async () => {
    const { store, otherStore } = await setUp();
    await otherStore.putRecord(buildRecord());
    const { cursor } = await listAllPayloads(store);
    const laterRecords = buildRecords(5);

    for (const record of laterRecords) await otherStore.putRecord(record);

    expect(new Set(await listNewestRecords(store, cursor))).toEqual(new Set(laterRecords));
  });

  test("a cursor lists a later upload that has an old timestamp", async () => {
    const { store, otherStore } = await setUp();
    await otherStore.putRecord(buildRecord({ updatedAt: "2027-01-08T01:00:00.000Z" }));
    const { cursor } = await listAllPayloads(store);
    const oldRecord = buildRecord({ updatedAt: "2020-01-01T00:00:00.000Z" });

    await otherStore.putRecord(oldRecord);

    expect(await listNewestRecords(store, cursor)).toEqual([oldRecord]);
  });

  test("a cursor can be used twice", async () => {
    const { store } = await setUp();
    const { cursor } = await listAllPayloads(store);
    const record = buildRecord();
    await store.putRecord(record);

    await listAllPayloads(store, cursor);

    expect(await listNewestRecords(store, cursor)).toEqual([record]);
  });

  test("an invalid cursor fails as cursorExpired", async () => {
    const { store } = await setUp();

    await expect(store.listRecords("invalid")).rejects.toMatchObject({ code: "cursorExpired" });
  });

  test("putting one version twice succeeds", async () => {
    const { store } = await setUp();
    const record = buildRecord();
    await store.putRecord(record);

    await store.putRecord(record);

    expect(await listNewestRecords(store)).toEqual([record]);
  });

  test("a newer version is listed after the cursor of the older one", async () => {
    const { store, otherStore } = await setUp();
    const record = buildRecord();
    await store.putRecord(record);
    const { cursor } = await listAllPayloads(store);
    const tombstone = buildNewerVersion(record, { deleted: true });

    await otherStore.putRecord(tombstone);

    expect(await listNewestRecords(store, cursor)).toEqual([tombstone]);
  });

  test("an older version never replaces a newer one", async () => {
    const { store, otherStore } = await setUp();
    const olderVersion = buildRecord();
    const newerVersion = buildNewerVersion(olderVersion, { name: "Friday Mixed" });
    await store.putRecord(newerVersion);

    await otherStore.putRecord(olderVersion);

    expect(await listNewestRecords(store)).toEqual([newerVersion]);
  });

  test("the greater deviceId wins when updatedAt is equal", async () => {
    const { store, otherStore } = await setUp();
    const record = buildRecord({ deviceId: "dddddddd-0000-4000-8000-000000000002" });
    await store.putRecord(record);

    await otherStore.putRecord({ ...record, deviceId: "dddddddd-0000-4000-8000-000000000001" });

    expect(await listNewestRecords(store)).toEqual([record]);
  });

  test("a malformed payload is listed unchanged", async () => {
    const { store, addRawPayload } = await setUp();

    addRawPayload("{not json");

    expect((await listAllPayloads(store)).payloads).toEqual(["{not json"]);
  });

  test("the status names the signed-in account", async () => {
    const { store, setAccount } = await setUp();
    await store.getStatus();

    setAccount("second-account");

    expect(await store.getStatus()).toEqual({ status: "ok", accountId: "second-account" });
  });

  test("another account lists none of the first account's records", async () => {
    const { store, otherStore, setAccount } = await setUp();
    await otherStore.putRecord(buildRecord());

    setAccount("second-account");

    expect(await listNewestRecords(store)).toEqual([]);
  });

  describe.each([
    ["noAccount", (cloud) => cloud.setAccount(null)],
    ["offline", (cloud) => cloud.goOffline()],
  ])("when the condition is %s", (code, applyCondition) => {
    async function setUpStore() {
      const cloud = await setUp();
      await applyCondition(cloud);
      return cloud.store;
    }

    test("the status reports it", async () => {
      const store = await setUpStore();

      expect(await store.getStatus()).toEqual({ status: code });
    });

    test("a listing fails with that code", async () => {
      const store = await setUpStore();

      await expect(store.listRecords(null)).rejects.toMatchObject({ code });
    });

    test("an upload fails with that code", async () => {
      const store = await setUpStore();

      await expect(store.putRecord(buildRecord())).rejects.toMatchObject({ code });
    });
  });

  test("an upload to a full cloud fails as cloudFull", async () => {
    const { store, exhaustQuota } = await setUp();

    exhaustQuota();

    await expect(store.putRecord(buildRecord())).rejects.toMatchObject({ code: "cloudFull" });
  });

  test("a rate limit fails as unavailable, with its retry-after", async () => {
    const { store, limitRate } = await setUp();

    limitRate(90_000);

    await expect(store.putRecord(buildRecord())).rejects.toMatchObject({
      code: "unavailable",
      retryAfterMs: 90_000,
    });
  });
});
