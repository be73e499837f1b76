import { expect, test } from "vitest";

import { buildNewerVersion, buildRecord } from "../testing/buildRecords";
import { listAllPayloads, listNewestRecords } from "../testing/listAllPayloads";
import { startTestDrive } from "../testing/startTestDrive";

const olderVersion = buildRecord({ name: "Tuesday Open" });
const newerVersion = buildNewerVersion(olderVersion, { name: "Friday Mixed" });

async function setUpDriveWithVersions(versions, pagingOptions = {}) {
  const drive = await startTestDrive(pagingOptions);
  for (const version of versions) await drive.createStore().putRecord(version);
  return drive;
}

function getStoredRecords(server) {
  const files = server.getFolder().getFiles();
  return files.map((file) => JSON.parse(file.content));
}

test("a full listing deletes the older version even if it was uploaded last", async () => {
  const { server, createStore } = await setUpDriveWithVersions([newerVersion, olderVersion]);

  await listAllPayloads(createStore());

  expect(getStoredRecords(server)).toEqual([newerVersion]);
});

test("the older version is found across short and empty pages", async () => {
  const { server, createStore } = await setUpDriveWithVersions([olderVersion, newerVersion], {
    maxPageSize: 1,
    hasEmptyPages: true,
  });

  await listAllPayloads(createStore());

  expect(getStoredRecords(server)).toEqual([newerVersion]);
});

test("a change deletes the version that was listed before the app restarted", async () => {
  const { server, createStore } = await setUpDriveWithVersions([olderVersion]);
  const { cursor } = await listAllPayloads(createStore());
  await createStore().putRecord(newerVersion);

  await listAllPayloads(createStore(), cursor);

  expect(getStoredRecords(server)).toEqual([newerVersion]);
});

test("two devices that clean up a repeated upload at once leave one file", async () => {
  const { server, createStore } = await setUpDriveWithVersions([newerVersion, newerVersion]);

  await Promise.all([listAllPayloads(createStore()), listAllPayloads(createStore())]);

  expect(getStoredRecords(server)).toEqual([newerVersion]);
});

test("a version in an unknown format is kept, and so is the readable one", async () => {
  const futureVersion = { ...newerVersion, formatVersion: 2 };
  const { server, createStore } = await setUpDriveWithVersions([olderVersion, futureVersion]);

  await listAllPayloads(createStore());

  expect(getStoredRecords(server)).toEqual([olderVersion, futureVersion]);
});

test("a failed deletion does not fail the listing", async () => {
  const { server, createStore } = await setUpDriveWithVersions([olderVersion, newerVersion]);

  server.setFailure({
    status: 503,
    reason: "backendError",
    appliesTo: (request) => request.method === "DELETE",
  });

  expect(await listNewestRecords(createStore())).toEqual([newerVersion]);
});
