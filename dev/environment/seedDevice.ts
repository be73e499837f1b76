import { openDevice } from "@shotstone/mobile/src/device/openDevice";
import type { PreferenceKey } from "@shotstone/mobile/src/queries/usePreference";
import type { DeviceServices } from "@shotstone/mobile/src/services/appServices";

import type { Scenario } from "./scenarios";

/** Brings an empty device to the scenario's starting point as a user would: by turning sync on. */
export async function seedDevice(services: DeviceServices, { sync }: Scenario): Promise<void> {
  const { syncService } = await openDevice(services);
  if (sync === "never") return;

  await services.keyValueStorage.setItem("hasSeenWelcome" satisfies PreferenceKey, "true");
  await syncService.start();
  await syncService.enable();
  if (sync === "off") syncService.disable();
  syncService.stop();
}
