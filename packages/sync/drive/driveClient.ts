import { z } from "zod";

import { CloudError } from "../cloud/cloudError";
import { hasHttpStatus } from "./driveError";
import { type DriveRequest, parseDriveResponse, sendDriveRequest } from "./sendDriveRequest";

/** The platform's source of access tokens for the `drive.appdata` scope. */
export interface DriveAuthorization {
  /** Shows the consent prompt if needed, and resolves when it closes, granted or not. */
  requestAuthorization(): Promise<void>;
  /** Never prompts. Returns null without an account or without its consent. */
  getAccessToken(): Promise<string | null>;
  /** Removes a token that Drive rejected from the platform's cache. */
  clearAccessToken(accessToken: string): Promise<void>;
}

export interface DriveClient {
  getAccountId(): Promise<string>;
  /** Sends `request` only to the account that `getAccountId` returned last. */
  sendRequest(request: DriveRequest): Promise<string>;
}

interface DriveSession {
  accessToken: string;
  accountId: string;
}

const aboutSchema = z.object({ user: z.object({ permissionId: z.string() }) });

export function createDriveClient(authorization: DriveAuthorization, baseUrl: string): DriveClient {
  // Held in memory only, so that a token's account is looked up once rather than on every poll.
  let session: DriveSession | undefined;
  let reportedAccountId: string | undefined;

  async function sendWithToken(accessToken: string, request: DriveRequest): Promise<string> {
    try {
      return await sendDriveRequest(baseUrl, accessToken, request);
    } catch (error) {
      if (hasHttpStatus(error, 401)) await authorization.clearAccessToken(accessToken);
      throw error;
    }
  }

  async function getSession(): Promise<DriveSession> {
    const accessToken = await authorization.getAccessToken();
    if (accessToken === null) throw new CloudError("noAccount", "getAccessToken returned null");
    if (session?.accessToken === accessToken) return session;

    const body = await sendWithToken(accessToken, {
      method: "GET",
      path: "/drive/v3/about",
      query: { fields: "user(permissionId)" },
    });
    session = { accessToken, accountId: parseDriveResponse(aboutSchema, body).user.permissionId };
    return session;
  }

  return {
    async getAccountId() {
      reportedAccountId = (await retryOnceIfUnauthorized(getSession)).accountId;
      return reportedAccountId;
    },

    sendRequest: (request) =>
      retryOnceIfUnauthorized(async () => {
        const { accessToken, accountId } = await getSession();
        reportedAccountId ??= accountId;
        if (accountId !== reportedAccountId) {
          throw new CloudError("accountChanged", "The new access token has another accountId");
        }
        return sendWithToken(accessToken, request);
      }),
  };
}

async function retryOnceIfUnauthorized<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (!hasHttpStatus(error, 401)) throw error;
    return operation();
  }
}
