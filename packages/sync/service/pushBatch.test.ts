import { expect, test, vi } from "vitest";

import { createFakeCloud } from "../../../dev/fakeCloudStore";
import { openTestDevice } from "../../../dev/testing/openTestDevice";
import { buildNewerVersion, buildRecord, buildRecords } from "../testing/buildRecords";

async function setUpPhone() {
  const cloud = createFakeCloud();
  return { cloud, phone: await openTestDevice(cloud.createStore("phone")) };
}

test("a queue of several batches is uploaded in the order of last write", async () => {
  const { cloud, phone } = await setUpPhone();
  const [firstRecord, ...otherRecords] = buildRecords(45);
  const editedRecord = buildNewerVersion(firstRecord);
  await phone.saveRecords([firstRecord, ...otherRecords]);

  await phone.saveAndPush([editedRecord]);

  expect(cloud.getRecords()).toEqual([...otherRecords, editedRecord]);
});

test("a push makes no listing", async () => {
  const { phone } = await setUpPhone();
  const listRecords = vi.spyOn(phone.cloudStore, "listRecords");

  await phone.saveAndPush([buildRecord()]);

  expect(listRecords).not.toHaveBeenCalled();
});

test("simultaneous sync requests upload each record once", async () => {
  const { phone } = await setUpPhone();
  const { pushChanges, syncNow } = phone.service;
  await phone.saveRecords(buildRecords(3));

  await Promise.all([pushChanges(), syncNow(), pushChanges(), syncNow()]);

  expect(phone.cloudStore.getCallCounts().putRecord).toBe(3);
});

test("an edit during its own upload is sent", async () => {
  const { cloud, phone } = await setUpPhone();
  const record = buildRecord();
  const editedRecord = buildNewerVersion(record, { name: "Friday Mixed" });
  const { putRecord } = phone.cloudStore;
  vi.spyOn(phone.cloudStore, "putRecord").mockImplementationOnce(async (sentRecord) => {
    await phone.saveRecords([editedRecord]);
    await putRecord(sentRecord);
  });

  await phone.saveAndPush([record]);

  expect(cloud.getRecords()).toEqual([editedRecord]);
});

test("a full cloud is reported and keeps the queue", async () => {
  const { cloud, phone } = await setUpPhone();
  cloud.setConditions({ failure: "cloudFull" });

  await phone.saveAndPush(buildRecords(2));

  expect(phone.service.getState()).toMatchObject({
    status: "error",
    cause: "cloudFull",
    pendingCount: 2,
  });
});

test("a full cloud does not stop downloads", async () => {
  const { cloud, phone } = await setUpPhone();
  cloud.setConditions({ failure: "cloudFull" });
  await phone.saveAndPush([buildRecord()]);
  cloud.addRawPayload(JSON.stringify(buildRecord()));

  await phone.service.pullChanges();

  expect(await phone.listRecords()).toHaveLength(2);
});

test("the queue survives a restart", async () => {
  const { cloud, phone } = await setUpPhone();
  const record = buildRecord();
  await phone.saveRecords([record]);

  await phone.restartApp();

  expect(cloud.getRecords()).toEqual([record]);
});

test("a record that the cloud refuses is counted and blocks no other", async () => {
  const { cloud, phone } = await setUpPhone();
  const [refusedRecord, acceptedRecord] = buildRecords(2);
  cloud.setConditions({ refusedRecordIds: [refusedRecord.id] });

  await phone.saveAndPush([refusedRecord, acceptedRecord]);

  expect(cloud.getRecords()).toEqual([acceptedRecord]);
  expect(phone.service.getState()).toMatchObject({ pendingCount: 1, refusedCount: 1 });
});

test("a refused record is not sent again by each pull", async () => {
  const { cloud, phone } = await setUpPhone();
  const record = buildRecord();
  cloud.setConditions({ refusedRecordIds: [record.id] });
  await phone.saveAndPush([record]);

  await phone.service.pullChanges();

  expect(phone.cloudStore.getCallCounts().putRecord).toBe(1);
});

test("a refused record is sent again when the app opens", async () => {
  const { cloud, phone } = await setUpPhone();
  const record = buildRecord();
  cloud.setConditions({ refusedRecordIds: [record.id] });
  await phone.saveAndPush([record]);
  cloud.setConditions({ refusedRecordIds: [] });

  await phone.restartApp();

  expect(cloud.getRecords()).toEqual([record]);
});

test("a pull does not wait for a long upload", async () => {
  const { phone } = await setUpPhone();
  await phone.saveRecords(buildRecords(100));

  await phone.service.pullChanges();

  expect(phone.service.getState().pendingCount).toBe(80);
});
