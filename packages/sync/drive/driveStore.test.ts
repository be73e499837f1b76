import { expect, test } from "vitest";

import { openTestDevice } from "../../../dev/testing/openTestDevice";
import { buildEightEndGame, buildRecord } from "../testing/buildRecords";
import { listAllPayloads, listNewestRecords } from "../testing/listAllPayloads";
import { startTestDrive } from "../testing/startTestDrive";

function isDownload(request) {
  return request.url.searchParams.get("alt") === "media";
}

function createRecordFile(server, record) {
  const content = JSON.stringify(record);
  const description = Buffer.byteLength(content) <= 1_000 ? content : undefined;
  return server.getFolder().createFile({ name: `${record.id}.json`, content, description });
}

test("an upload creates a file named after the record, with the payload as description", async () => {
  const { server, createStore } = await startTestDrive();
  const record = buildRecord({ id: "aaaaaaaa-0000-4000-8000-000000000001" });

  await createStore().putRecord(record);

  expect(server.getFolder().getFiles()).toMatchObject([
    {
      name: "aaaaaaaa-0000-4000-8000-000000000001.json",
      content: JSON.stringify(record),
      description: JSON.stringify(record),
    },
  ]);
});

test("the 1,000-byte limit of the description counts bytes, not characters", async () => {
  const { server, createStore } = await startTestDrive();
  const records = buildEightEndGame({ notes: "é".repeat(400) });
  const details = records.find((record) => record.recordType === "gameDetails");

  await createStore().putRecord(details);

  expect(server.getFolder().getFiles()).toMatchObject([{ description: undefined }]);
});

test("a first sync of 500 games takes 16 requests, plus one per large payload", async () => {
  const { server, createStore } = await startTestDrive();
  for (let gameIndex = 0; gameIndex < 500; gameIndex += 1) {
    const notes = gameIndex < 20 ? "Swingy ice. ".repeat(100) : "Keen ice.";
    for (const record of buildEightEndGame({ notes })) createRecordFile(server, record);
  }

  const phone = await openTestDevice(createStore());

  expect(await phone.listRecords()).toHaveLength(13_500);
  expect(server.takeRequests()).toHaveLength(16 + 20);
});

test("an idle poll takes one request", async () => {
  const { server, createStore } = await startTestDrive();
  createRecordFile(server, buildRecord());
  const phone = await openTestDevice(createStore());
  server.takeRequests();

  await phone.service.pullChanges();

  expect(server.takeRequests().map(({ url }) => url.pathname)).toEqual(["/drive/v3/changes"]);
});

test("a removed file in the change feed is skipped", async () => {
  const { server, createStore } = await startTestDrive();
  const store = createStore();
  const { cursor } = await listAllPayloads(store);

  server.getFolder().deleteFile(createRecordFile(server, buildRecord()).id);

  expect(await listNewestRecords(store, cursor)).toEqual([]);
});

test("a file deleted between its listing and its download is skipped", async () => {
  const { server, createStore } = await startTestDrive();
  server.getFolder().createFile({ name: "deleted.json", content: "{}" });

  server.setFailure({ status: 404, reason: "notFound", appliesTo: isDownload });

  expect((await createStore().listRecords(null)).payloads).toEqual([]);
});

test("a download that fails temporarily fails its page, so that it is not skipped", async () => {
  const { server, createStore } = await startTestDrive();
  server.getFolder().createFile({ name: "large.json", content: "{}" });

  server.setFailure({ status: 503, reason: "backendError", appliesTo: isDownload });

  await expect(createStore().listRecords(null)).rejects.toMatchObject({ code: "unavailable" });
});

test("an empty file is listed as an invalid payload", async () => {
  const { server, createStore } = await startTestDrive();

  server.getFolder().createFile({ name: "empty.json", content: "" });

  expect((await createStore().listRecords(null)).payloads).toEqual(["empty.json"]);
});

test("a download stops one byte past the payload limit", async () => {
  const { server, createStore } = await startTestDrive();
  server.getFolder().createFile({ name: "huge.json", content: "x".repeat(5_000_000) });

  const { payloads } = await createStore().listRecords(null);

  expect(payloads[0]).toHaveLength(65_537);
});

test.each([400, 404, 410])("a page token refused with %i expires the cursor", async (status) => {
  const { server, createStore } = await startTestDrive();
  const store = createStore();
  const { cursor } = await listAllPayloads(store);

  server.setFailure({ status, reason: "invalid" });

  await expect(store.listRecords(cursor)).rejects.toMatchObject({ code: "cursorExpired" });
});

test.each([
  [400, "badRequest", "recordRefused"],
  [401, "authError", "noAccount"],
  [403, "rateLimitExceeded", "unavailable"],
  [403, "userRateLimitExceeded", "unavailable"],
  [403, "dailyLimitExceeded", "unavailable"],
  [403, "storageQuotaExceeded", "cloudFull"],
  [403, "activeItemCreationLimitExceeded", "cloudFull"],
  [403, "numChildrenInNonRootLimitExceeded", "cloudFull"],
  [403, "insufficientPermissions", "noAccount"],
  [403, "domainPolicy", "refused"],
  [403, "insufficientFilePermissions", "refused"],
  [429, "rateLimitExceeded", "unavailable"],
  [500, "backendError", "unavailable"],
  [503, "backendError", "unavailable"],
])("an upload answered with %i %s fails as %s", async (status, reason, code) => {
  const { server, createStore } = await startTestDrive();
  const store = createStore();
  await store.getStatus();

  server.setFailure({ status, reason });

  await expect(store.putRecord(buildRecord())).rejects.toMatchObject({ code });
});

test("a consent prompt that closes without consent fails as authorizationCancelled", async () => {
  const { createStore, setAccount } = await startTestDrive();

  setAccount(null);

  await expect(createStore().requestAuthorization()).rejects.toMatchObject({
    code: "authorizationCancelled",
  });
});
