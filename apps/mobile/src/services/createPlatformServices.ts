import { createDriveStore } from "@shotstone/sync";
import { Platform } from "react-native";

import { loadCloudKitModule } from "../../modules/cloud-kit";
import { loadDriveAuthorizationModule } from "../../modules/drive-authorization";
import { loadStoreKitModule } from "../../modules/store-kit";
import type { AppServices } from "./appServices";
import { createCloudKitStore } from "./cloudKitStore";
import { createDriveAuthorization } from "./driveAuthorization";
import { paidDownloadPurchases } from "./paidDownloadPurchases";
import { createStoreKitPurchases } from "./storeKitPurchases";

type PlatformServices = Pick<AppServices, "cloudStore" | "purchases" | "reportSyncEnabled">;

/** Returns the services that use the platform's cloud and store accounts. */
export function createPlatformServices(): PlatformServices {
  if (Platform.OS === "ios") {
    return {
      cloudStore: createCloudKitStore(loadCloudKitModule()),
      purchases: createStoreKitPurchases(loadStoreKitModule()),
    };
  }
  const authorizationModule = loadDriveAuthorizationModule();
  return {
    cloudStore: createDriveStore(createDriveAuthorization(authorizationModule)),
    purchases: paidDownloadPurchases,
    reportSyncEnabled: (isEnabled) => authorizationModule.setSyncEnabled(isEnabled),
  };
}
