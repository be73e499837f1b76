import { DriveApiError } from "./driveApiError";

interface MultipartUpload {
  metadata: { name?: string; description?: string; parents?: string[] };
  content: string;
}

/** Parses a `multipart/related` body (RFC 2387): JSON metadata first, then the media. */
export function parseMultipartUpload(contentType: string, body: string): MultipartUpload {
  const boundary = /^multipart\/related;\s*boundary="?([^";]+)"?/.exec(contentType)?.[1];
  const [, metadataPart, mediaPart, epilogue] = `\r\n${body}`.split(`\r\n--${boundary}`);
  if (!metadataPart || !mediaPart || !epilogue?.startsWith("--")) {
    throw new DriveApiError(400, "badContent", "Malformed multipart body");
  }
  if (!/^content-type:\s*application\/json/im.test(metadataPart)) {
    throw new DriveApiError(400, "badContent", "The first part must be application/json");
  }
  return { metadata: JSON.parse(getPartBody(metadataPart)), content: getPartBody(mediaPart) };
}

function getPartBody(part: string): string {
  const separator = "\r\n\r\n";
  return part.slice(part.indexOf(separator) + separator.length);
}
