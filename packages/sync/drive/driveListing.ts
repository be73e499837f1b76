import { z } from "zod";

import { CloudError } from "../cloud/cloudError";
import type { Cursor } from "../cloud/cloudStore";
import type { DriveClient } from "./driveClient";
import { hasHttpStatus } from "./driveError";
import { parseDriveResponse } from "./sendDriveRequest";

// Drive is reported to shorten its pages when `parents` or `permissions` is selected.
const FILE_FIELDS = "id,name,description";
const LIST_QUERY = { spaces: "appDataFolder", pageSize: "1000" };

const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string().optional(),
});
const fileListSchema = z.object({
  files: z.array(fileSchema).default([]),
  nextPageToken: z.string().optional(),
});
const changeListSchema = z.object({
  changes: z.array(z.object({ file: fileSchema.optional() })).default([]),
  nextPageToken: z.string().optional(),
  newStartPageToken: z.string().optional(),
});
const startPageTokenSchema = z.object({ startPageToken: z.string() });

export type DriveFile = z.infer<typeof fileSchema>;

interface DriveCursor {
  changesToken: string;
  /** Present only between the pages of a full listing. */
  filesToken?: string;
}

export interface FilePage {
  source: "fullListing" | "changeFeed";
  files: DriveFile[];
  cursor: Cursor;
  hasMore: boolean;
}

/** Pages through `files.list` from a null cursor, and follows `changes.list` afterwards. */
export async function listFilePage(
  client: DriveClient,
  sinceCursor: Cursor | null,
): Promise<FilePage> {
  if (sinceCursor === null) {
    // Taken first, so that the change feed covers every file created during the listing.
    return listExistingFiles(client, { changesToken: await getStartPageToken(client) });
  }
  try {
    const cursor: DriveCursor = JSON.parse(sinceCursor);
    return cursor.filesToken
      ? await listExistingFiles(client, cursor)
      : await listChangedFiles(client, cursor);
  } catch (cause) {
    if (!(cause instanceof SyntaxError || hasHttpStatus(cause, 400, 404, 410))) throw cause;
    throw new CloudError("cursorExpired", `Cursor "${sinceCursor}" is not valid`, { cause });
  }
}

export async function findFilesByName(client: DriveClient, names: string[]): Promise<DriveFile[]> {
  const terms = names.map((name) => `name = '${name.replace(/['\\]/g, "\\$&")}'`);
  const searchQuery = { q: terms.join(" or ") };
  let page = await requestFileList(client, searchQuery);
  const files = [...page.files];
  while (page.nextPageToken !== undefined) {
    page = await requestFileList(client, { ...searchQuery, pageToken: page.nextPageToken });
    files.push(...page.files);
  }
  return files;
}

async function getStartPageToken(client: DriveClient): Promise<string> {
  const path = "/drive/v3/changes/startPageToken";
  const body = await client.sendRequest({ method: "GET", path });
  return parseDriveResponse(startPageTokenSchema, body).startPageToken;
}

async function requestFileList(
  client: DriveClient,
  query: Record<string, string>,
): Promise<z.infer<typeof fileListSchema>> {
  const body = await client.sendRequest({
    method: "GET",
    path: "/drive/v3/files",
    query: { ...LIST_QUERY, ...query, fields: `nextPageToken,files(${FILE_FIELDS})` },
  });
  return parseDriveResponse(fileListSchema, body);
}

async function listExistingFiles(
  client: DriveClient,
  { changesToken, filesToken }: DriveCursor,
): Promise<FilePage> {
  const page = await requestFileList(client, {
    // Keeps the records of a game on one page, and brings the latest games first.
    orderBy: "modifiedTime desc",
    ...(filesToken && { pageToken: filesToken }),
  });
  return {
    source: "fullListing",
    files: page.files,
    cursor: serializeCursor({ changesToken, filesToken: page.nextPageToken }),
    hasMore: page.nextPageToken !== undefined,
  };
}

async function listChangedFiles(client: DriveClient, cursor: DriveCursor): Promise<FilePage> {
  const body = await client.sendRequest({
    method: "GET",
    path: "/drive/v3/changes",
    query: {
      ...LIST_QUERY,
      pageToken: cursor.changesToken,
      fields: `nextPageToken,newStartPageToken,changes(file(${FILE_FIELDS}))`,
    },
  });
  const page = parseDriveResponse(changeListSchema, body);
  const changesToken = page.nextPageToken ?? page.newStartPageToken ?? cursor.changesToken;
  return {
    source: "changeFeed",
    // The change for a removed file has no `file`.
    files: page.changes.flatMap((change) => change.file ?? []),
    cursor: serializeCursor({ changesToken }),
    hasMore: page.nextPageToken !== undefined,
  };
}

function serializeCursor(cursor: DriveCursor): Cursor {
  return JSON.stringify(cursor);
}
