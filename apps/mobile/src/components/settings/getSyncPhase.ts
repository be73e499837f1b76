import type { SyncCause, SyncState } from "@shotstone/sync";

export type SyncPhase =
  SyncCause | "off" | "downloading" | "uploading" | "checking" | "incomplete" | "upToDate";

/** Reduces `state` to the one status that is most useful to show. */
export function getSyncPhase(state: SyncState): SyncPhase {
  if (state.cause) return state.cause;
  if (!state.enabled) return "off";
  if (state.downloadedCount !== null) return "downloading";
  if (state.lastSyncAt === null) return "checking";
  if (state.pendingCount > state.refusedCount) return "uploading";
  if (state.isSyncing) return "checking";
  return state.refusedCount + state.rejectedCount > 0 ? "incomplete" : "upToDate";
}
