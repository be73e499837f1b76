import type { SyncRecord } from "@shotstone/domain";

import { CloudError, hasCloudErrorCode } from "../cloud/cloudError";
import { exceedsByteLength, MAX_PAYLOAD_BYTES } from "../cloud/payloadSize";
import type { DriveClient } from "./driveClient";
import { hasHttpStatus } from "./driveError";
import type { DriveFile } from "./driveListing";

const MAX_DESCRIPTION_BYTES = 1_000;
// A delimiter starts a line and serialized JSON has no line break, so no payload can contain one.
const MULTIPART_BOUNDARY = "shotstone-record";

/** Creates a new file for this version, because Drive has no conditional update. */
export async function uploadRecord(client: DriveClient, record: SyncRecord): Promise<void> {
  const payload = JSON.stringify(record);
  const metadata = JSON.stringify({
    name: `${record.id}.json`,
    parents: ["appDataFolder"],
    // A listing returns the description, which saves one download per file.
    description: exceedsByteLength(payload, MAX_DESCRIPTION_BYTES) ? undefined : payload,
  });
  try {
    await client.sendRequest({
      method: "POST",
      path: "/upload/drive/v3/files",
      query: { uploadType: "multipart", fields: "id" },
      headers: { "Content-Type": `multipart/related; boundary=${MULTIPART_BOUNDARY}` },
      body: `${formatJsonPart(metadata)}${formatJsonPart(payload)}--${MULTIPART_BOUNDARY}--`,
    });
  } catch (cause) {
    if (!hasHttpStatus(cause, 400, 413)) throw cause;
    throw new CloudError("recordRefused", `Drive refused record ${record.id}`, { cause });
  }
}

/** Returns null if another device has deleted the file, which it does only for a newer version. */
export async function readPayload(client: DriveClient, file: DriveFile): Promise<string | null> {
  if (file.description) return file.description;
  try {
    return await client.sendRequest({
      method: "GET",
      path: getFilePath(file),
      query: { alt: "media" },
      // One byte over the limit is enough for the payload to be rejected as oversized.
      headers: { Range: `bytes=0-${MAX_PAYLOAD_BYTES}` },
    });
  } catch (error) {
    if (hasHttpStatus(error, 404)) return null;
    // The name fails validation, so the file is counted as rejected and blocks no other.
    if (hasCloudErrorCode(error, "refused")) return file.name;
    throw error;
  }
}

export async function deleteFile(client: DriveClient, file: DriveFile): Promise<void> {
  await client.sendRequest({ method: "DELETE", path: getFilePath(file) });
}

function getFilePath(file: DriveFile): string {
  return `/drive/v3/files/${encodeURIComponent(file.id)}`;
}

function formatJsonPart(json: string): string {
  const header = "Content-Type: application/json; charset=UTF-8";
  return `--${MULTIPART_BOUNDARY}\r\n${header}\r\n\r\n${json}\r\n`;
}
