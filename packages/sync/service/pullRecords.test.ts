import { expect, test, vi } from "vitest";

import { createFakeCloud } from "../../../dev/fakeCloudStore";
import { openTestDevice } from "../../../dev/testing/openTestDevice";
import { CloudError } from "../cloud/cloudError";
import { buildNewerVersion, buildRecord, buildRecords } from "../testing/buildRecords";

async function setUpPhone() {
  const cloud = createFakeCloud({ pageSize: 2 });
  const phone = await openTestDevice(cloud.createStore("phone"));
  function addToCloud(...records) {
    for (const record of records) cloud.addRawPayload(JSON.stringify(record));
  }
  return { cloud, phone, addToCloud };
}

function failSecondPage(cloudStore) {
  const { listRecords } = cloudStore;
  vi.spyOn(cloudStore, "listRecords")
    .mockImplementationOnce(listRecords)
    .mockRejectedValueOnce(new CloudError("offline", "Connection lost"));
}

test("a completed pull sets lastSyncAt from the clock", async () => {
  const { phone } = await setUpPhone();
  phone.store.clock.setTime(Date.parse("2027-01-08T02:30:00.000Z"));

  await phone.service.pullChanges();

  expect(phone.service.getState().lastSyncAt).toBe("2027-01-08T02:30:00.000Z");
});

test("a pull of several pages reports its progress", async () => {
  const { phone, addToCloud } = await setUpPhone();
  const downloadedCounts = new Set();
  phone.service.subscribe(() => downloadedCounts.add(phone.service.getState().downloadedCount));
  addToCloud(...buildRecords(5));

  await phone.service.pullChanges();

  expect([...downloadedCounts]).toEqual([null, 2, 4]);
});

test("an interrupted pull resumes after its last stored page", async () => {
  const { phone, addToCloud } = await setUpPhone();
  addToCloud(...buildRecords(4));
  failSecondPage(phone.cloudStore);
  await phone.service.pullChanges();
  phone.cloudStore.listRecords.mockClear();

  await phone.restartApp();

  expect(phone.cloudStore.listRecords).toHaveBeenCalledOnce();
  expect(await phone.listRecords()).toHaveLength(4);
});

test("a pulled record is not uploaded again", async () => {
  const { phone, addToCloud } = await setUpPhone();
  addToCloud(...buildRecords(3));
  await phone.service.pullChanges();

  await phone.service.syncNow();

  expect(phone.cloudStore.getCallCounts().putRecord).toBe(0);
});

test("an older pulled version does not cancel a queued edit", async () => {
  const { cloud, phone, addToCloud } = await setUpPhone();
  const record = buildRecord();
  const editedRecord = buildNewerVersion(record, { name: "Friday Mixed" });
  addToCloud(record);
  await phone.saveRecords([editedRecord]);

  await phone.service.pullChanges();

  expect(cloud.getRecords()).toEqual([editedRecord]);
});

test.each([
  ["invalid JSON", "{not json"],
  ["JSON that is not an object", "null"],
  ["a missing field", JSON.stringify(buildRecord({ name: undefined }))],
  ["an unknown recordType", JSON.stringify(buildRecord({ recordType: "bonspiel" }))],
  ["an unknown formatVersion", JSON.stringify(buildRecord({ formatVersion: 2 }))],
  ["a NUL and a lone surrogate", "\u0000\ud800"],
  ["more than 64 KB", JSON.stringify(buildRecord({ padding: "é".repeat(33_000) }))],
])("a malformed record blocks no other: %s", async (_description, payload) => {
  const { cloud, phone, addToCloud } = await setUpPhone();
  const validRecord = buildRecord();
  cloud.addRawPayload(payload);
  addToCloud(validRecord);

  await phone.service.pullChanges();

  expect(await phone.listRecords()).toEqual([validRecord]);
  expect(phone.service.getState()).toMatchObject({ status: "ok", rejectedCount: 1 });
});

test("an expired cursor restarts the listing and uploads what the cloud lost", async () => {
  const { cloud, phone } = await setUpPhone();
  const records = buildRecords(3);
  await phone.saveAndPush(records);
  await phone.service.pullChanges();
  cloud.deleteContent();

  await phone.service.pullChanges();

  expect(cloud.getRecords()).toEqual(records);
});

test("Sync now uploads a record of which the cloud has only an older version", async () => {
  const { cloud, phone, addToCloud } = await setUpPhone();
  const record = buildRecord();
  const editedRecord = buildNewerVersion(record);
  await phone.saveAndPush([editedRecord]);
  cloud.deleteContent();
  addToCloud(record);

  await phone.service.syncNow();

  expect(cloud.getRecords()).toEqual([editedRecord]);
});

test("a full listing interrupted by a restart still uploads what the cloud lacks", async () => {
  const { cloud, phone, addToCloud } = await setUpPhone();
  const [lostRecord, ...keptRecords] = buildRecords(5);
  await phone.saveAndPush([lostRecord, ...keptRecords]);
  cloud.deleteContent();
  addToCloud(...keptRecords);
  failSecondPage(phone.cloudStore);
  await phone.service.syncNow();

  await phone.restartApp();

  expect(cloud.getRecords()).toEqual([lostRecord]);
});

test("a cursor that always expires restarts the listing once, then fails the round", async () => {
  const { phone, addToCloud } = await setUpPhone();
  addToCloud(...buildRecords(5));
  const { listRecords } = phone.cloudStore;
  vi.spyOn(phone.cloudStore, "listRecords").mockImplementation(async (cursor) => {
    if (cursor !== null) throw new CloudError("cursorExpired", "Invalid page token");
    return listRecords(null);
  });

  await phone.service.pullChanges();

  expect(phone.cloudStore.listRecords).toHaveBeenCalledTimes(3);
});
