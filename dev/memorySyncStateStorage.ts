import type { SavedSyncState, SyncStateStorage } from "@shotstone/sync";

/** Replaces AsyncStorage in Node. Sync is on unless `initialState` says otherwise. */
export function createMemorySyncStateStorage(
  initialState: Partial<SavedSyncState> = {},
): SyncStateStorage {
  let savedState: SavedSyncState = {
    enabled: true,
    lastSyncAt: null,
    cause: null,
    ...initialState,
  };
  return {
    loadState: async () => savedState,
    async saveState(state) {
      savedState = state;
    },
  };
}
