import { expect, test } from "vitest";

import { buildRecord } from "../testing/buildRecords";
import { startTestDrive } from "../testing/startTestDrive";

async function setUpSignedInStore() {
  const drive = await startTestDrive();
  const store = drive.createStore();
  await store.getStatus();
  drive.server.takeRequests();
  return { ...drive, store };
}

test("an upload succeeds after its access token has expired", async () => {
  const { server, store } = await setUpSignedInStore();
  server.expireAccessTokens();

  await store.putRecord(buildRecord());

  expect(server.getFolder().getFiles()).toHaveLength(1);
});

test("the access token is refreshed only once per request", async () => {
  const { server, store } = await setUpSignedInStore();
  server.setFailure({ status: 401, reason: "authError" });

  await expect(store.putRecord(buildRecord())).rejects.toThrow("status 401");

  expect(server.takeRequests()).toHaveLength(2);
});

test("nothing is uploaded to an account that signed in after the status check", async () => {
  const { server, store, setAccount } = await setUpSignedInStore();
  setAccount("second-account");

  await expect(store.putRecord(buildRecord())).rejects.toMatchObject({ code: "accountChanged" });

  expect(server.getFolder("second-account").getFiles()).toEqual([]);
});
