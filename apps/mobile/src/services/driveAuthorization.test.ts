import { expect, test } from "vitest";

import { createDriveAuthorization } from "./driveAuthorization";

test.each([
  ["ERR_OFFLINE", "offline"],
  ["ERR_AUTHORIZATION_FAILED", "refused"],
])("the native error %s becomes the cloud error %s", async (nativeCode, code) => {
  const authorization = createDriveAuthorization({
    getAccessToken: () => Promise.reject({ code: nativeCode }),
  });

  await expect(authorization.getAccessToken()).rejects.toMatchObject({ name: "CloudError", code });
});
