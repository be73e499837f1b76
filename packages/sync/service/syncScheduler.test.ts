import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createFakeCloud } from "../../../dev/fakeCloudStore";
import { openTestDevice } from "../../../dev/testing/openTestDevice";
import { buildRecord } from "../testing/buildRecords";

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

async function setUpPhone(conditions = {}) {
  const cloud = createFakeCloud();
  cloud.setConditions(conditions);
  const phone = await openTestDevice(cloud.createStore("phone"));
  return { cloud, phone, listRecords: vi.spyOn(phone.cloudStore, "listRecords") };
}

test("a change notification pulls the change", async () => {
  const { cloud, phone } = await setUpPhone();
  const record = buildRecord();

  await cloud.createStore("watch").putRecord(record);
  await vi.advanceTimersByTimeAsync(0);

  expect(await phone.listRecords()).toEqual([record]);
});

test("notifications during a slow pull cause one more pull", async () => {
  const { cloud, phone, listRecords } = await setUpPhone();
  cloud.setConditions({ delayMs: 1_000 });
  void phone.service.pullChanges();
  await vi.advanceTimersByTimeAsync(1);
  cloud.setConditions({ delayMs: 0 });

  await cloud.createStore("watch").putRecord(buildRecord());
  await cloud.createStore("watch").putRecord(buildRecord());
  await vi.advanceTimersByTimeAsync(1_000);

  expect(listRecords).toHaveBeenCalledTimes(2);
});

test("a pull requested while the consent prompt is open completes", async () => {
  const { phone } = await setUpPhone();
  const onPullCompleted = vi.fn();
  vi.spyOn(phone.cloudStore, "requestAuthorization").mockImplementation(async () => {
    void phone.service.pullChanges().then(onPullCompleted);
  });
  phone.service.disable();

  await phone.service.enable();

  expect(onPullCompleted).toHaveBeenCalled();
});

test("polling lists once per interval", async () => {
  const { phone, listRecords } = await setUpPhone();

  phone.service.setPollInterval(5_000);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(listRecords).toHaveBeenCalledTimes(12);
});

test.each([
  ["the interval is cleared", (service) => service.setPollInterval(null)],
  ["the app is in the background", (service) => service.setForeground(false)],
  ["sync is turned off", (service) => service.disable()],
  ["the service is stopped", (service) => service.stop()],
])("nothing polls once %s", async (_description, endPolling) => {
  const { phone, listRecords } = await setUpPhone();
  phone.service.setPollInterval(5_000);

  endPolling(phone.service);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(listRecords).not.toHaveBeenCalled();
});

test.each([
  [{ offlineDeviceNames: ["phone"] }, "offline", "offline"],
  [{ accountId: null }, "noAccount", "noAccount"],
  [{ failure: "refused" }, "error", "refused"],
  [{ failure: "unavailable" }, "error", "unavailable"],
])("the conditions %j give the status %s with the cause %s", async (conditions, status, cause) => {
  const { phone } = await setUpPhone(conditions);

  expect(phone.service.getState()).toMatchObject({ status, cause, isSyncing: false });
});

test("an upload without a response times out as offline after 30 seconds", async () => {
  const { cloud, phone } = await setUpPhone();
  cloud.setConditions({ delayMs: 600_000 });

  void phone.saveAndPush([buildRecord()]);
  await vi.advanceTimersByTimeAsync(30_000);

  expect(phone.service.getState()).toMatchObject({ status: "offline", pendingCount: 1 });
});

test("a failed upload is retried within two seconds", async () => {
  const { cloud, phone } = await setUpPhone();
  cloud.setConditions({ failure: "unavailable" });
  await phone.saveAndPush([buildRecord()]);
  cloud.setConditions({ failure: null });

  await vi.advanceTimersByTimeAsync(2_000);

  expect(phone.service.getState()).toMatchObject({ status: "ok", pendingCount: 0 });
});

test("sync recovers within a minute of an hour-long outage", async () => {
  const { cloud, phone } = await setUpPhone({ failure: "unavailable" });
  await vi.advanceTimersByTimeAsync(3_600_000);
  cloud.setConditions({ failure: null });

  await vi.advanceTimersByTimeAsync(60_000);

  expect(phone.service.getState().status).toBe("ok");
});

test("polls and local writes wait for retry-after", async () => {
  const { phone, listRecords } = await setUpPhone({ failure: "unavailable", retryAfterMs: 90_000 });

  phone.service.setPollInterval(5_000);
  await phone.saveAndPush([buildRecord()]);
  await vi.advanceTimersByTimeAsync(90_000);

  expect(listRecords).toHaveBeenCalledOnce();
});

test("nothing is retried in the background", async () => {
  const { phone, listRecords } = await setUpPhone({ failure: "unavailable" });

  phone.service.setForeground(false);
  await vi.advanceTimersByTimeAsync(600_000);

  expect(listRecords).not.toHaveBeenCalled();
});

test("returning to the foreground retries at once", async () => {
  const { cloud, phone } = await setUpPhone({ failure: "unavailable" });
  phone.service.setForeground(false);
  cloud.setConditions({ failure: null });

  phone.service.setForeground(true);
  await vi.advanceTimersByTimeAsync(0);

  expect(phone.service.getState().status).toBe("ok");
});
