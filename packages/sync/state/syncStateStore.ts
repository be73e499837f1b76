import type { SyncCounts } from "../service/syncRepository";
import { createEmitter } from "../util/createEmitter";
import { getSyncStatus, type SyncState } from "./syncState";
import type { SyncStateStorage } from "./syncStateStorage";

type SyncStateChanges = Partial<Omit<SyncState, "status">>;

export interface SyncStateStore {
  getState(): SyncState;
  subscribe(listener: () => void): () => void;
  /** Notifies the listeners and saves the state, each only if a value that it needs changed. */
  updateState(changes: SyncStateChanges): void;
}

export async function loadSyncStateStore(
  storage: SyncStateStorage,
  counts: SyncCounts,
): Promise<SyncStateStore> {
  const changeEmitter = createEmitter();
  const savedState = await storage.loadState();
  let state: SyncState = {
    ...savedState,
    ...counts,
    status: getSyncStatus(savedState.cause),
    isSyncing: false,
    downloadedCount: null,
  };

  function publishChanges(changes: SyncStateChanges): void {
    if (!hasDifferences(state, changes)) return;
    const nextState = { ...state, ...changes };
    state = { ...nextState, status: getSyncStatus(nextState.cause) };
    changeEmitter.emit();
  }

  return {
    getState: () => state,

    subscribe: changeEmitter.subscribe,

    updateState(changes) {
      const { enabled, lastSyncAt, cause } = { ...state, ...changes };
      const nextSavedState = { enabled, lastSyncAt, cause };
      if (hasDifferences(state, nextSavedState)) {
        storage.saveState(nextSavedState).catch(() => publishChanges({ cause: "internalError" }));
      }
      publishChanges(changes);
    },
  };
}

function hasDifferences(state: SyncState, changes: SyncStateChanges): boolean {
  return Object.entries(changes).some(([key, value]) => state[key as keyof SyncState] !== value);
}
