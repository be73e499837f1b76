import type { SyncRecord } from "@shotstone/domain";
import type { Database } from "@shotstone/mobile/src/db/database";
import type { DeviceServices } from "@shotstone/mobile/src/services/appServices";
import type { KeyValueStorage } from "@shotstone/sync";

import type { FakeCloud, FakeCloudStore } from "../fakeCloudStore";
import type { FakePurchases } from "../fakePurchases";
import { createSampleHistory } from "../sampleData/createSampleHistory";
import { SAMPLE_WATCH_ID } from "../sampleData/playSampleGame";
import { addCloudHistory } from "./addCloudHistory";
import { createScenarioRecords } from "./createScenarioRecords";
import { type DatabaseWithFaults, injectDatabaseFaults } from "./injectDatabaseFaults";
import { createPersistentCloud, createPersistentPurchases } from "./persistentFakes";
import { SCENARIOS, type Scenario, type ScenarioName } from "./scenarios";
import { seedDevice } from "./seedDevice";

type FakeDeviceServices = DeviceServices & { cloudStore: FakeCloudStore };

/** A phone and a watch that share one fake cloud. */
export type DevEnvironment = {
  scenarioName: ScenarioName;
  cloud: FakeCloud;
  purchases: FakePurchases;
  phone: FakeDeviceServices;
  phoneDatabase: DatabaseWithFaults;
  watch: FakeDeviceServices;
};

type DevEnvironmentOptions = Pick<DeviceServices, "keyValueStorage" | "clock" | "createId"> & {
  scenarioName: ScenarioName;
  /** The time that the scenario's dates are relative to. */
  seedTime: number;
  /** The databases and `keyValueStorage` already hold the scenario, from before a reload. */
  isSeeded?: boolean;
  phoneDatabase: Database;
  watchDatabase: Database;
};

function addKeyPrefix(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
  };
}

function failFirstOpen(database: Database): () => Promise<Database> {
  let attemptCount = 0;
  return async () => {
    attemptCount += 1;
    if (attemptCount === 1)
      throw new Error("The scenario fails the first attempt to open the database");
    return database;
  };
}

export async function createDevEnvironment(
  options: DevEnvironmentOptions,
): Promise<DevEnvironment> {
  const { scenarioName, seedTime, isSeeded, keyValueStorage, clock, createId } = options;
  const scenario: Scenario = SCENARIOS[scenarioName];

  let history: SyncRecord[] | undefined;
  function getHistory(): SyncRecord[] {
    history ??= createSampleHistory({ now: seedTime, gameCount: scenario.historyGameCount });
    return history;
  }

  const cloud = await createPersistentCloud(
    isSeeded ? [] : createScenarioRecords(scenario, getHistory(), seedTime),
    keyValueStorage,
  );
  const phoneDatabase = injectDatabaseFaults(options.phoneDatabase);
  const phone: FakeDeviceServices = {
    openDatabase: async () => phoneDatabase,
    keyValueStorage,
    cloudStore: addCloudHistory(cloud.createStore("phone"), getHistory),
    clock,
    createId,
  };
  const watch: FakeDeviceServices = {
    openDatabase: async () => options.watchDatabase,
    keyValueStorage: addKeyPrefix(keyValueStorage, "watch."),
    cloudStore: cloud.createStore("watch"),
    clock,
    createId,
  };

  if (!isSeeded) {
    await seedDevice(phone, scenario);
    // A device's first id becomes its deviceId, which makes this watch the sample games' scorer.
    await seedDevice({ ...watch, createId: () => SAMPLE_WATCH_ID }, scenario);
  }
  cloud.setConditions(scenario.cloudConditions ?? {});
  if (scenario.hasDatabaseError) phone.openDatabase = failFirstOpen(phoneDatabase);
  return {
    scenarioName,
    cloud,
    purchases: await createPersistentPurchases(!scenario.isLocked, keyValueStorage),
    phone,
    phoneDatabase,
    watch,
  };
}
