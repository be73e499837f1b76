import { onTestFinished } from "vitest";

import { startFakeDriveServer } from "../../../dev/fakeDriveServer";
import { createDriveStore } from "../drive/driveStore";

/** Starts a fake Drive for one test, with a token cache that behaves like Play services. */
export async function startTestDrive(pagingOptions = {}) {
  const server = await startFakeDriveServer(pagingOptions);
  onTestFinished(server.close);
  let signedInAccountId = "first-account";
  let cachedToken = null;

  const authorization = {
    async requestAuthorization() {},
    async getAccessToken() {
      if (signedInAccountId === null) return null;
      cachedToken ??= server.issueAccessToken(signedInAccountId);
      return cachedToken;
    },
    async clearAccessToken() {
      cachedToken = null;
    },
  };

  return {
    server,
    createStore: () => createDriveStore(authorization, server.baseUrl),
    setAccount(accountId) {
      signedInAccountId = accountId;
      cachedToken = null;
    },
  };
}
