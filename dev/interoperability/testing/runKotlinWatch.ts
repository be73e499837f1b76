import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { createDriveStore } from "@shotstone/sync";
import { listAllPayloads } from "@shotstone/sync/testing/listAllPayloads";

import { startFakeDriveServer } from "../../fakeDriveServer";

/** Runs the watch's core in a new process, and returns the rows of its last screen. */
async function launchWatchApp(options) {
  const { stdout } = await promisify(execFile)("apps/wear/scripts/run-class", [
    "app.shotstone.core.interoperability.WatchProcessKt",
    JSON.stringify(options),
  ]);
  return stdout.trim().split("\n");
}

async function exchangeRecords(server, directory, { payloads, taps }) {
  const { baseUrl } = server;
  const accessToken = server.issueAccessToken();
  const phoneStore = createDriveStore({ getAccessToken: async () => accessToken }, baseUrl);
  // Drive rejects the first token, so each launch has to ask the phone to replace it.
  const watch = { directory, baseUrl, accessTokens: ["expired-token", accessToken] };
  const [firstRecord, ...otherRecords] = payloads.map((payload) => JSON.parse(payload));

  // The watch receives the first record from the change feed, and the others from a full listing.
  for (const record of otherRecords) await phoneStore.putRecord(record);
  const settingsRows = await launchWatchApp({ ...watch, taps: ["Turn on sync", "Settings"] });
  await phoneStore.putRecord(firstRecord);
  const homeRows = await launchWatchApp({ ...watch, taps: [] });

  // The watch plays offline. Its next launch, which is online, uploads the queue.
  await launchWatchApp({ ...watch, baseUrl: null, taps: ["Settings", ...taps] });
  const { cursor } = await listAllPayloads(phoneStore);
  await launchWatchApp({ ...watch, taps: [] });

  const uploads = await listAllPayloads(phoneStore, cursor);
  return { homeRows, settingsRows, payloads: uploads.payloads };
}

/** Connects the watch's Drive store and the phone's over HTTP, through the fake Drive server. */
export async function runKotlinWatch(script) {
  const server = await startFakeDriveServer({ maxPageSize: 3, hasEmptyPages: true });
  const directory = await mkdtemp(join(tmpdir(), "shotstone-wear-"));
  try {
    return await exchangeRecords(server, directory, script);
  } finally {
    await server.close();
    await rm(directory, { recursive: true });
  }
}
