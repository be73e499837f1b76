import type { SyncState } from "@shotstone/sync";
import { useSyncExternalStore } from "react";

import { useDevice } from "./DeviceProvider";

/** Returns the whole sync state, which changes on every poll. A screen should use `useSyncValue`. */
export function useSyncState(): SyncState {
  const { syncService } = useDevice();
  return useSyncExternalStore(syncService.subscribe, syncService.getState);
}

/** Returns one field of the sync state, and renders again only when that field changes. */
export function useSyncValue<Key extends keyof SyncState>(key: Key): SyncState[Key] {
  const { syncService } = useDevice();
  return useSyncExternalStore(syncService.subscribe, () => syncService.getState()[key]);
}
