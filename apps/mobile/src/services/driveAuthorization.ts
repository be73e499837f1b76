import { CloudError, type DriveAuthorization } from "@shotstone/sync";

import type { DriveAuthorizationModule } from "../../modules/drive-authorization";

function throwCloudError(cause: { code?: string }): never {
  const code = cause.code === "ERR_OFFLINE" ? "offline" : "refused";
  throw new CloudError(code, `Drive authorization failed with code "${cause.code}"`, { cause });
}

export function createDriveAuthorization(
  nativeModule: DriveAuthorizationModule,
): DriveAuthorization {
  return {
    requestAuthorization: () => nativeModule.requestAuthorization().catch(throwCloudError),
    getAccessToken: () => nativeModule.getAccessToken().catch(throwCloudError),
    clearAccessToken: (token) => nativeModule.clearAccessToken(token).catch(throwCloudError),
  };
}
