import { CloudError, hasCloudErrorCode } from "../cloud/cloudError";
import type { CloudStore } from "../cloud/cloudStore";
import { createDriveCleaner } from "./driveCleaner";
import { createDriveClient, type DriveAuthorization, type DriveClient } from "./driveClient";
import { readPayload, uploadRecord } from "./driveFiles";
import { type DriveFile, listFilePage } from "./driveListing";

const DOWNLOAD_CONCURRENCY = 6;

/** A `CloudStore` in the hidden application data folder of the user's Google Drive. */
export function createDriveStore(
  authorization: DriveAuthorization,
  baseUrl = "https://www.googleapis.com",
): CloudStore {
  const client = createDriveClient(authorization, baseUrl);
  const cleaner = createDriveCleaner(client);

  return {
    async listRecords(sinceCursor) {
      const page = await listFilePage(client, sinceCursor);
      const payloads = await readPayloads(client, page.files);
      cleaner.collectCandidates(page);
      // Deleting between two pages could shift the results of the listing.
      if (!page.hasMore) await cleaner.deleteSupersededFiles();
      return { payloads, cursor: page.cursor, hasMore: page.hasMore };
    },

    putRecord: (record) => uploadRecord(client, record),

    async getStatus() {
      try {
        return { status: "ok", accountId: await client.getAccountId() };
      } catch (error) {
        if (hasCloudErrorCode(error, "offline")) return { status: "offline" };
        if (hasCloudErrorCode(error, "noAccount")) return { status: "noAccount" };
        throw error;
      }
    },

    async requestAuthorization() {
      await authorization.requestAuthorization();
      if ((await authorization.getAccessToken()) === null) {
        throw new CloudError("authorizationCancelled", "The prompt closed without consent");
      }
    },

    // Drive delivers notifications only to a web server, and the app has none.
    subscribeToChanges: () => () => {},
  };
}

async function readPayloads(client: DriveClient, files: DriveFile[]): Promise<string[]> {
  const payloads: string[] = [];
  // The workers share one iterator, so each file is read once.
  const remainingFiles = files.values();
  async function runWorker(): Promise<void> {
    for (const file of remainingFiles) {
      const payload = await readPayload(client, file);
      if (payload !== null) payloads.push(payload);
    }
  }
  await Promise.all(Array.from({ length: DOWNLOAD_CONCURRENCY }, runWorker));
  return payloads;
}
