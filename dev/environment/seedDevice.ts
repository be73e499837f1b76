import type { Database } from "@shotstone/mobile/src/db/database";
import { openDevice } from "@shotstone/mobile/src/device/openDevice";
import type { PreferenceKey } from "@shotstone/mobile/src/queries/usePreference";
import type { DeviceServices } from "@shotstone/mobile/src/services/appServices";

import type { Scenario } from "./scenarios";

async function runFirstLaunch(services: DeviceServices, { sync }: Scenario): Promise<void> {
  const { syncService } = await openDevice(services);
  if (sync === "never") return;

  await services.keyValueStorage.setItem("hasSeenWelcome" satisfies PreferenceKey, "true");
  await syncService.start();
  await syncService.enable();
  if (sync === "off") syncService.disable();
  syncService.stop();
}

/**
 * Brings an empty device to the scenario's starting point as a user would: by turning sync on. All
 * pages of that sync share one transaction, because a commit is slow in a browser.
 */
export async function seedDevice(services: DeviceServices, scenario: Scenario): Promise<void> {
  const database = await services.openDatabase();
  await database.runTransaction((transaction) => {
    const joinedDatabase: Database = {
      queryRows: transaction.queryRows,
      runTransaction: (task) => task(transaction),
      close: async () => undefined,
    };
    return runFirstLaunch({ ...services, openDatabase: async () => joinedDatabase }, scenario);
  });
}
