import type { SyncRecord } from "@shotstone/domain";
import type { KeyValueStorage } from "@shotstone/mobile/src/services/appServices";

import { createFakeCloud, DEFAULT_ACCOUNT_ID, type FakeCloud } from "../fakeCloudStore";
import { createFakePurchases, type FakePurchases } from "../fakePurchases";

// The cloud's content and the purchase survive a reload. Simulated faults do not.
const CLOUD_RECORDS_KEY = "dev.cloudRecords";
const UNLOCKED_KEY = "dev.isUnlocked";

export async function loadCloudRecords(storage: KeyValueStorage): Promise<SyncRecord[] | null> {
  return JSON.parse((await storage.getItem(CLOUD_RECORDS_KEY)) ?? "null");
}

export async function createPersistentCloud(
  initialRecords: SyncRecord[],
  storage: KeyValueStorage,
): Promise<FakeCloud> {
  const cloud = createFakeCloud({ initialRecords });
  const records = [...initialRecords];

  cloud.subscribeToRecords((record, accountId) => {
    if (accountId !== DEFAULT_ACCOUNT_ID) return;
    records.push(record);
    void storage.setItem(CLOUD_RECORDS_KEY, JSON.stringify(records));
  });
  await storage.setItem(CLOUD_RECORDS_KEY, JSON.stringify(records));
  return cloud;
}

export async function createPersistentPurchases(
  isInitiallyUnlocked: boolean,
  storage: KeyValueStorage,
): Promise<FakePurchases> {
  const savedValue = await storage.getItem(UNLOCKED_KEY);
  const isUnlocked = savedValue === null ? isInitiallyUnlocked : savedValue === "true";
  const purchases = createFakePurchases({ isUnlocked });

  purchases.subscribeToChanges(() => {
    void storage.setItem(UNLOCKED_KEY, String(purchases.getState().isUnlocked));
  });
  return purchases;
}
