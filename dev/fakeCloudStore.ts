import type { SyncRecord } from "@shotstone/domain";
import { CloudError, type CloudStore, createEmitter } from "@shotstone/sync";

import { createFakeChangeLog, type FakeChangeLog } from "./fakeChangeLog";

export const DEFAULT_ACCOUNT_ID = "first-account";

export interface FakeCloudConditions {
  /** Fails every listing and upload with this code; "cloudFull" fails only uploads. */
  failure: "unavailable" | "refused" | "cloudFull" | "zoneDeleted" | null;
  retryAfterMs: number;
  delayMs: number;
  /** The signed-in account, or null for none. Each account has its own content. */
  accountId: string | null;
  offlineDeviceNames: readonly string[];
  refusedRecordIds: readonly string[];
}

export interface FakeCloudStore extends CloudStore {
  getCallCounts(): Record<keyof CloudStore, number>;
}

/** One in-memory cloud that several devices share. */
export interface FakeCloud {
  createStore(deviceName: string): FakeCloudStore;
  /** Returns the same object until the conditions change. */
  getConditions(): FakeCloudConditions;
  setConditions(changes: Partial<FakeCloudConditions>): void;
  subscribeToConditions(listener: () => void): () => void;
  /** `initialRecords` followed by the accepted records recreate this cloud, cursors included. */
  subscribeToRecords(listener: (record: SyncRecord, accountId: string) => void): () => void;
  getRecords(accountId?: string): SyncRecord[];
  addRawPayload(payload: string): void;
  /** Empties every account, which also expires the cursors. */
  deleteContent(): void;
}

interface FakeCloudOptions {
  initialRecords?: Iterable<SyncRecord>;
  pageSize?: number;
}

export function createFakeCloud(options: FakeCloudOptions = {}): FakeCloud {
  const { initialRecords = [], pageSize = 1_000 } = options;
  const logsByAccountId = new Map<string, FakeChangeLog>();
  const conditionsEmitter = createEmitter();
  const recordEmitter = createEmitter<[record: SyncRecord, accountId: string]>();
  const notificationEmitter = createEmitter<[isRecipient: (deviceName: string) => boolean]>();
  let conditions: FakeCloudConditions = {
    failure: null,
    retryAfterMs: 0,
    delayMs: 0,
    accountId: DEFAULT_ACCOUNT_ID,
    offlineDeviceNames: [],
    refusedRecordIds: [],
  };
  for (const record of initialRecords) getLog(DEFAULT_ACCOUNT_ID).appendRecord(record);

  function getLog(accountId: string): FakeChangeLog {
    const log = logsByAccountId.get(accountId) ?? createFakeChangeLog();
    logsByAccountId.set(accountId, log);
    return log;
  }

  function setConditions(changes: Partial<FakeCloudConditions>): void {
    const { accountId, offlineDeviceNames } = conditions;
    conditions = { ...conditions, ...changes };
    conditionsEmitter.emit();
    // Like iCloud, this notifies a device when it reconnects and when its account changes.
    notificationEmitter.emit(
      (name) => offlineDeviceNames.includes(name) || accountId !== conditions.accountId,
    );
  }

  /** Applies the conditions to one request and returns the account that it was sent for. */
  async function receiveRequest(deviceName: string): Promise<string> {
    const { failure, retryAfterMs, delayMs, accountId, offlineDeviceNames } = conditions;
    if (offlineDeviceNames.includes(deviceName)) {
      throw new CloudError("offline", `Device "${deviceName}" is offline`);
    }
    if (accountId === null) throw new CloudError("noAccount", "accountId is null");
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (failure !== null && failure !== "cloudFull") {
      throw new CloudError(failure, `failure is "${failure}"`, { retryAfterMs });
    }
    return accountId;
  }

  function storeRecord(record: SyncRecord, accountId: string, writerName: string): void {
    if (conditions.failure === "cloudFull") throw new CloudError("cloudFull", "Quota exceeded");
    if (conditions.refusedRecordIds.includes(record.id)) {
      throw new CloudError("recordRefused", `refusedRecordIds includes "${record.id}"`);
    }
    if (!getLog(accountId).appendRecord(record)) return;
    recordEmitter.emit(record, accountId);
    notificationEmitter.emit((deviceName) => deviceName !== writerName);
  }

  function createStore(deviceName: string): FakeCloudStore {
    const callCounts = {
      listRecords: 0,
      putRecord: 0,
      getStatus: 0,
      requestAuthorization: 0,
      subscribeToChanges: 0,
    };
    return {
      getCallCounts: () => ({ ...callCounts }),

      async listRecords(sinceCursor) {
        callCounts.listRecords += 1;
        return getLog(await receiveRequest(deviceName)).listPage(sinceCursor, pageSize);
      },

      async putRecord(record) {
        callCounts.putRecord += 1;
        storeRecord(record, await receiveRequest(deviceName), deviceName);
      },

      async getStatus() {
        callCounts.getStatus += 1;
        const { accountId, offlineDeviceNames } = conditions;
        if (offlineDeviceNames.includes(deviceName)) return { status: "offline" };
        return accountId === null ? { status: "noAccount" } : { status: "ok", accountId };
      },

      async requestAuthorization() {
        callCounts.requestAuthorization += 1;
        if (conditions.failure === "zoneDeleted") setConditions({ failure: null });
      },

      subscribeToChanges(listener) {
        callCounts.subscribeToChanges += 1;
        return notificationEmitter.subscribe((isRecipient) => {
          const isOnline = !conditions.offlineDeviceNames.includes(deviceName);
          if (isOnline && isRecipient(deviceName)) listener();
        });
      },
    };
  }

  return {
    createStore,
    getConditions: () => conditions,
    setConditions,
    subscribeToConditions: conditionsEmitter.subscribe,
    subscribeToRecords: recordEmitter.subscribe,
    getRecords: (accountId = DEFAULT_ACCOUNT_ID) => getLog(accountId).getRecords(),
    addRawPayload: (payload) => getLog(DEFAULT_ACCOUNT_ID).appendPayload(payload),
    deleteContent: () => logsByAccountId.clear(),
  };
}
