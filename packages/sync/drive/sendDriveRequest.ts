import type { z } from "zod";

import { CloudError } from "../cloud/cloudError";
import { runWithTimeout } from "../cloud/runWithTimeout";
import { DriveError } from "./driveError";

const HTTP_TIMEOUT_MS = 25_000;

export interface DriveRequest {
  method: "GET" | "POST" | "DELETE";
  path: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: string;
}

/** Returns the body of a successful response. */
export async function sendDriveRequest(
  baseUrl: string,
  accessToken: string,
  { method, path, query, headers, body }: DriveRequest,
): Promise<string> {
  const url = `${baseUrl}${path}?${new URLSearchParams(query)}`;
  const init = { method, body, headers: { ...headers, Authorization: `Bearer ${accessToken}` } };
  const { response, responseBody } = await runWithTimeout(async (signal) => {
    try {
      const response = await fetch(url, { ...init, signal });
      return { response, responseBody: await response.text() };
    } catch (cause) {
      throw new CloudError("offline", `${method} ${path} received no response`, { cause });
    }
  }, HTTP_TIMEOUT_MS);

  if (!response.ok) throw new DriveError(response, responseBody);
  return responseBody;
}

export function parseDriveResponse<Result>(schema: z.ZodType<Result>, body: string): Result {
  try {
    return schema.parse(JSON.parse(body));
  } catch (cause) {
    throw new CloudError("unavailable", "The response does not match the Drive schema", { cause });
  }
}
