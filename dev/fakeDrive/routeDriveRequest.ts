import type { IncomingHttpHeaders } from "node:http";

import { type AppDataFolder, formatFileResource, type StoredFile } from "./appDataFolder";
import { DriveApiError } from "./driveApiError";
import { getStartPageToken, listChanges, listFiles, type PagingOptions } from "./listingMethods";
import { parseMultipartUpload } from "./parseMultipartUpload";
import { selectFields } from "./selectFields";

// What each method returns without a `fields` parameter.
const FILE_FIELDS = "kind,id,name,mimeType";
const FILE_LIST_FIELDS = `kind,incompleteSearch,nextPageToken,files(${FILE_FIELDS})`;
const CHANGE_FIELDS = `kind,changeType,fileId,removed,file(${FILE_FIELDS})`;
const CHANGE_LIST_FIELDS = `kind,nextPageToken,newStartPageToken,changes(${CHANGE_FIELDS})`;

export interface HttpRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface HttpResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

interface RouteContext {
  accountId: string;
  folder: AppDataFolder;
  paging: PagingOptions;
}

export function routeDriveRequest(
  request: HttpRequest,
  { accountId, folder, paging }: RouteContext,
): HttpResponse {
  const { pathname, searchParams: query } = request.url;
  const fileId = /^\/drive\/v3\/files\/([^/]+)$/.exec(pathname)?.[1] ?? "";

  function respondWithJson(resource: object, defaultFields: string | null): HttpResponse {
    const fields = query.get("fields") ?? defaultFields;
    if (fields === null) throw new DriveApiError(400, "required", "'fields' is required.");
    return { status: 200, body: JSON.stringify(selectFields(resource, fields)) };
  }

  switch (`${request.method} ${fileId ? "/drive/v3/files/{fileId}" : pathname}`) {
    case "GET /drive/v3/about": {
      const user = { kind: "drive#user", me: true, permissionId: accountId };
      return respondWithJson({ kind: "drive#about", user }, null);
    }
    case "GET /drive/v3/changes/startPageToken": {
      const startPageToken = getStartPageToken(folder);
      return respondWithJson({ kind: "drive#startPageToken", startPageToken }, "*");
    }
    case "GET /drive/v3/changes":
      return respondWithJson(listChanges(folder, query, paging), CHANGE_LIST_FIELDS);
    case "GET /drive/v3/files":
      return respondWithJson(listFiles(folder, query, paging), FILE_LIST_FIELDS);
    case "POST /upload/drive/v3/files":
      return respondWithJson(formatFileResource(uploadFile(request, folder)), FILE_FIELDS);
    case "GET /drive/v3/files/{fileId}":
      return query.get("alt") === "media"
        ? downloadFile(folder.getFile(fileId), request.headers.range)
        : respondWithJson(formatFileResource(folder.getFile(fileId)), FILE_FIELDS);
    case "DELETE /drive/v3/files/{fileId}":
      folder.deleteFile(fileId);
      return { status: 204 };
    default:
      throw new DriveApiError(404, "notFound", `No method at ${request.method} ${pathname}`);
  }
}

function uploadFile({ url, headers, body }: HttpRequest, folder: AppDataFolder): StoredFile {
  if (url.searchParams.get("uploadType") !== "multipart") {
    throw new DriveApiError(400, "badRequest", 'uploadType must be "multipart"');
  }
  const { metadata, content } = parseMultipartUpload(headers["content-type"] ?? "", body);
  if (metadata.parents?.[0] !== "appDataFolder") {
    throw new DriveApiError(403, "insufficientFilePermissions", "The scope excludes My Drive.");
  }
  const { name = "Untitled", description } = metadata;
  return folder.createFile({ name, description, content });
}

function downloadFile(file: StoredFile, range: string | undefined): HttpResponse {
  const bytes = Buffer.from(file.content);
  const [, firstIndex, lastIndex] = /^bytes=(\d+)-(\d+)$/.exec(range ?? "") ?? [];
  if (firstIndex === undefined) return { status: 200, body: bytes };
  if (Number(firstIndex) >= bytes.length) {
    throw new DriveApiError(416, "requestedRangeNotSatisfiable", "Request range not satisfiable");
  }
  return { status: 206, body: bytes.subarray(Number(firstIndex), Number(lastIndex) + 1) };
}
