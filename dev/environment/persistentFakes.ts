import type { SyncRecord } from "@shotstone/domain";
import type { KeyValueStorage } from "@shotstone/sync";

import { createFakeCloud, DEFAULT_ACCOUNT_ID, type FakeCloud } from "../fakeCloudStore";
import { createFakePurchases, type FakePurchases } from "../fakePurchases";

// The cloud's content and the purchase survive a reload. Simulated faults do not.
const CLOUD_RECORD_KEY_PREFIX = "dev.cloudRecord.";
const UNLOCKED_KEY = "dev.isUnlocked";

async function loadCloudRecords(storage: KeyValueStorage): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  while (true) {
    const payload = await storage.getItem(CLOUD_RECORD_KEY_PREFIX + records.length);
    if (payload === null) return records;
    records.push(JSON.parse(payload));
  }
}

/** Creates a cloud with the records that it held before the reload, followed by `seedRecords`. */
export async function createPersistentCloud(
  seedRecords: SyncRecord[],
  storage: KeyValueStorage,
): Promise<FakeCloud> {
  const savedRecords = await loadCloudRecords(storage);
  let recordCount = savedRecords.length;
  function saveRecord(record: SyncRecord): void {
    void storage.setItem(CLOUD_RECORD_KEY_PREFIX + recordCount, JSON.stringify(record));
    recordCount += 1;
  }

  const cloud = createFakeCloud({ initialRecords: [...savedRecords, ...seedRecords] });
  seedRecords.forEach(saveRecord);
  cloud.subscribeToRecords((record, accountId) => {
    if (accountId === DEFAULT_ACCOUNT_ID) saveRecord(record);
  });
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
