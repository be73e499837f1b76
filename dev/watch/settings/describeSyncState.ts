import type { SyncCause, SyncState } from "@shotstone/sync";

const RETRY_MESSAGE = "Sync didn’t finish. It will try again.";

const CAUSE_MESSAGES: Record<SyncCause, string> = {
  offline: "Offline. Games sync when you reconnect.",
  noAccount: "Sign in to iCloud to sync your games.",
  cloudFull: "Your iCloud storage is full. Free some space to sync.",
  accountChanged: "Sync was turned off because the iCloud account changed.",
  zoneDeleted: "Sync was turned off because Shotstone’s iCloud data was deleted.",
  unavailable: RETRY_MESSAGE,
  refused: RETRY_MESSAGE,
  internalError: RETRY_MESSAGE,
};

/** Returns undefined when everything has reached the cloud. */
export function getSyncNotice({ enabled, pendingCount }: SyncState): string | undefined {
  if (!enabled) return "Sync is off";
  return pendingCount > 0 ? "Waiting to sync" : undefined;
}

export function describeSyncState(state: SyncState): string {
  if (state.cause) return CAUSE_MESSAGES[state.cause];
  if (state.isSyncing) return "Syncing…";
  return getSyncNotice(state) ?? "Up to date";
}
