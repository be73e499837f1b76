import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { type AppDataFolder, createAppDataFolder } from "./fakeDrive/appDataFolder";
import { DriveApiError } from "./fakeDrive/driveApiError";
import type { PagingOptions } from "./fakeDrive/listingMethods";
import {
  type HttpRequest,
  type HttpResponse,
  routeDriveRequest,
} from "./fakeDrive/routeDriveRequest";

const DEFAULT_ACCOUNT_ID = "first-account";

interface InjectedFailure {
  status: number;
  reason: string;
  retryAfterSeconds?: number;
  /** Limits the failure to some requests. */
  appliesTo?(request: HttpRequest): boolean;
}

export interface FakeDriveServer {
  /** Replaces `https://www.googleapis.com`. */
  baseUrl: string;
  /** Returns a new token with the `drive.appdata` scope. */
  issueAccessToken(accountId?: string): string;
  expireAccessTokens(): void;
  getFolder(accountId?: string): AppDataFolder;
  /** Fails requests until it is called with null. */
  setFailure(failure: InjectedFailure | null): void;
  /** Returns the requests received since the previous call. */
  takeRequests(): HttpRequest[];
  close(): Promise<void>;
}

/** Serves the application data methods of the Drive v3 API on a free loopback port. */
export async function startFakeDriveServer(
  pagingOptions: Partial<PagingOptions> = {},
): Promise<FakeDriveServer> {
  const paging = { maxPageSize: 1_000, hasEmptyPages: false, ...pagingOptions };
  const foldersByAccountId = new Map<string, AppDataFolder>();
  const accountIdsByAuthorization = new Map<string | undefined, string>();
  const requests: HttpRequest[] = [];
  let failure: InjectedFailure | null = null;

  function getFolder(accountId = DEFAULT_ACCOUNT_ID): AppDataFolder {
    const folder = foldersByAccountId.get(accountId) ?? createAppDataFolder();
    foldersByAccountId.set(accountId, folder);
    return folder;
  }

  function handleRequest(request: HttpRequest): HttpResponse {
    requests.push(request);
    if (failure && (failure.appliesTo?.(request) ?? true)) return formatInjectedFailure(failure);
    try {
      const accountId = accountIdsByAuthorization.get(request.headers.authorization);
      if (!accountId) throw new DriveApiError(401, "authError", "Invalid Credentials");
      return routeDriveRequest(request, { accountId, folder: getFolder(accountId), paging });
    } catch (error) {
      const isApiError = error instanceof DriveApiError;
      return formatError(isApiError ? error : new DriveApiError(400, "badRequest", String(error)));
    }
  }

  const server = createServer(async (incoming, outgoing) => {
    const { status, headers, body } = handleRequest({
      method: incoming.method ?? "GET",
      url: new URL(incoming.url ?? "/", "http://127.0.0.1"),
      headers: incoming.headers,
      body: await text(incoming),
    });
    outgoing.writeHead(status, { "Content-Type": "application/json; charset=UTF-8", ...headers });
    outgoing.end(body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    issueAccessToken(accountId = DEFAULT_ACCOUNT_ID) {
      const accessToken = `test-token-${randomUUID()}`;
      accountIdsByAuthorization.set(`Bearer ${accessToken}`, accountId);
      return accessToken;
    },
    expireAccessTokens: () => accountIdsByAuthorization.clear(),
    getFolder,
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    takeRequests: () => requests.splice(0),
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
}

function formatError(error: DriveApiError): HttpResponse {
  return { status: error.status, body: JSON.stringify(error) };
}

function formatInjectedFailure(failure: InjectedFailure): HttpResponse {
  const { status, reason, retryAfterSeconds } = failure;
  return {
    ...formatError(new DriveApiError(status, reason, "Injected failure")),
    headers: retryAfterSeconds ? { "Retry-After": String(retryAfterSeconds) } : {},
  };
}
