import { type SavedSyncState, savedSyncStateSchema } from "./syncState";

const DEFAULT_STATE: SavedSyncState = { enabled: false, lastSyncAt: null, cause: null };

export interface SyncStateStorage {
  loadState(): Promise<SavedSyncState>;
  saveState(state: SavedSyncState): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export function createSyncStateStorage(storage: KeyValueStorage, key: string): SyncStateStorage {
  return {
    async loadState() {
      const json = await storage.getItem(key);
      if (json === null) return DEFAULT_STATE;
      try {
        return savedSyncStateSchema.parse(JSON.parse(json));
      } catch {
        // An unreadable value is no proof of consent, so sync is off.
        return DEFAULT_STATE;
      }
    },
    saveState: (state) => storage.setItem(key, JSON.stringify(state)),
  };
}
