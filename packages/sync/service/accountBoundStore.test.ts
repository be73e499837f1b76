import { expect, test, vi } from "vitest";

import { createFakeCloud } from "../../../dev/fakeCloudStore";
import { openTestDevice } from "../../../dev/testing/openTestDevice";
import { CloudError } from "../cloud/cloudError";
import { buildRecord, buildRecords } from "../testing/buildRecords";

const syncedRecord = buildRecord();

async function setUpPhone(savedState = {}) {
  const cloud = createFakeCloud({ initialRecords: [syncedRecord] });
  return { cloud, phone: await openTestDevice(cloud.createStore("phone"), { savedState }) };
}

test("sync off makes no call", async () => {
  const { phone } = await setUpPhone({ enabled: false });

  await phone.saveAndPush([buildRecord()]);
  phone.service.setPollInterval(5_000);
  phone.service.setForeground(true);
  await phone.service.pullChanges();
  await phone.service.syncNow();

  expect(Object.values(phone.cloudStore.getCallCounts())).toEqual([0, 0, 0, 0, 0]);
});

test("turning sync on uploads what was written while it was off", async () => {
  const { cloud, phone } = await setUpPhone({ enabled: false });
  const record = buildRecord();
  await phone.saveAndPush([record]);

  await phone.service.enable();

  expect(cloud.getRecords()).toEqual([syncedRecord, record]);
});

test("turning sync off stops an upload after the current record", async () => {
  const { cloud, phone } = await setUpPhone();
  cloud.subscribeToRecords(phone.service.disable);

  await phone.saveAndPush(buildRecords(5));

  expect(phone.service.getState()).toMatchObject({ status: "ok", pendingCount: 4 });
});

test("sync stays off after a restart", async () => {
  const { phone } = await setUpPhone();
  phone.service.disable();

  const restartedPhone = await phone.restartApp();

  expect(restartedPhone.service.getState().enabled).toBe(false);
});

test("authorization is requested once, when the user turns sync on", async () => {
  const { phone } = await setUpPhone({ enabled: false });

  await Promise.all([phone.service.enable(), phone.service.enable()]);
  await phone.restartApp();

  expect(phone.cloudStore.getCallCounts().requestAuthorization).toBe(1);
});

test("a dismissed consent prompt leaves sync off, without an error", async () => {
  const { phone } = await setUpPhone({ enabled: false });
  const cancellation = new CloudError("authorizationCancelled", "Dismissed");
  vi.spyOn(phone.cloudStore, "requestAuthorization").mockRejectedValue(cancellation);

  await phone.service.enable();

  expect(phone.service.getState()).toMatchObject({ enabled: false, status: "ok" });
});

test("turning sync on without an account reports noAccount", async () => {
  const { cloud, phone } = await setUpPhone({ enabled: false });
  cloud.setConditions({ accountId: null });

  await phone.service.enable();

  expect(phone.service.getState()).toMatchObject({ enabled: true, status: "noAccount" });
});

test("sync resumes when the same account signs in again", async () => {
  const { cloud, phone } = await setUpPhone();
  cloud.setConditions({ accountId: null });
  await phone.saveAndPush([buildRecord()]);

  cloud.setConditions({ accountId: "first-account" });
  await phone.service.pullChanges();

  expect(phone.service.getState()).toMatchObject({ status: "ok", pendingCount: 0 });
});

test("another account receives nothing without consent", async () => {
  const { cloud, phone } = await setUpPhone();
  await phone.saveRecords([buildRecord()]);
  phone.service.stop();
  cloud.setConditions({ accountId: "second-account" });

  const restartedPhone = await phone.restartApp();
  await restartedPhone.service.syncNow();

  expect(cloud.getRecords("second-account")).toEqual([]);
});

test("an account that signs in during an upload receives none of it", async () => {
  const { cloud, phone } = await setUpPhone();
  cloud.subscribeToRecords(() => cloud.setConditions({ accountId: "second-account" }));

  await phone.saveAndPush(buildRecords(5));

  expect(cloud.getRecords("second-account")).toEqual([]);
});

test.each([
  ["accountChanged", { accountId: "second-account" }],
  ["zoneDeleted", { failure: "zoneDeleted" }],
])("%s turns sync off and keeps the local data", async (cause, conditions) => {
  const { cloud, phone } = await setUpPhone();
  cloud.setConditions(conditions);

  await phone.service.pullChanges();

  expect(phone.service.getState()).toMatchObject({ enabled: false, cause });
  expect(await phone.listRecords()).toEqual([syncedRecord]);
});

test.each([
  ["an account change", { accountId: "second-account" }],
  ["a deleted zone", { accountId: "first-account", failure: "zoneDeleted" }],
])("turning sync on after %s uploads everything", async (_description, conditions) => {
  const { cloud, phone } = await setUpPhone();
  cloud.deleteContent();
  cloud.setConditions(conditions);
  await phone.service.pullChanges();

  await phone.service.enable();

  expect(cloud.getRecords(conditions.accountId)).toEqual([syncedRecord]);
});
