import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { buildRecord } from "@shotstone/sync/testing/buildRecords";
import { expect, test } from "vitest";

import { listSharedRecords } from "../store/recordRepository";
import { listRejectedPayloads } from "./rejectedRecordRepository";
import { createSyncRepository } from "./syncRepository";

async function setUpRepository() {
  const store = await openMemoryStore();
  return { database: store.database, repository: createSyncRepository(store) };
}

function buildPage(overrides) {
  const page = { records: [], rejectedPayloads: [], sinceCursor: "1", cursor: "2", hasMore: false };
  return { ...page, ...overrides };
}

test("a page whose cursor cannot be written stores no record", async () => {
  const { database, repository } = await setUpRepository();
  await database.queryRows(
    "CREATE TRIGGER fail_insert BEFORE INSERT ON metadata BEGIN SELECT RAISE(FAIL, 'full'); END",
  );

  await expect(repository.savePage(buildPage({ records: [buildRecord()] }))).rejects.toThrow(
    "full",
  );

  expect(await listSharedRecords(database)).toEqual([]);
});

test("saving an account clears the cursor", async () => {
  const { repository } = await setUpRepository();
  await repository.savePage(buildPage({ cursor: "2" }));

  await repository.saveAccountId("second-account");

  expect(await repository.getCursor()).toBeNull();
});

test("a payload that is rejected twice is counted once", async () => {
  const { repository } = await setUpRepository();
  await repository.savePage(buildPage({ rejectedPayloads: ["{"] }));

  await repository.savePage(buildPage({ rejectedPayloads: ["{"] }));

  expect((await repository.getCounts()).rejectedCount).toBe(1);
});

test("a payload over 64 KB is counted and not stored", async () => {
  const { database, repository } = await setUpRepository();

  await repository.savePage(buildPage({ rejectedPayloads: ["x".repeat(65_537)] }));

  expect((await repository.getCounts()).rejectedCount).toBe(1);
  expect(await listRejectedPayloads(database)).toEqual([]);
});

test("a full listing drops a rejected payload that is no longer in the cloud", async () => {
  const { repository } = await setUpRepository();
  await repository.savePage(buildPage({ rejectedPayloads: ["{"] }));

  await repository.savePage(buildPage({ sinceCursor: null }));

  expect((await repository.getCounts()).rejectedCount).toBe(0);
});

test("a payload that an earlier app version rejected is merged once it is valid", async () => {
  const { database, repository } = await setUpRepository();
  const record = buildRecord();
  await repository.savePage(buildPage({ rejectedPayloads: [JSON.stringify(record), "{"] }));

  await repository.reparseRejectedPayloads();

  expect(await listSharedRecords(database)).toEqual([record]);
  expect(await listRejectedPayloads(database)).toEqual(["{"]);
});
