import { z } from "zod";

import type { SyncCounts } from "../service/syncRepository";

export const savedSyncStateSchema = z.object({
  enabled: z.boolean(),
  /** When the last pull completed. Null until the first one has. */
  lastSyncAt: z.iso.datetime().nullable(),
  /**
   * Why `status` is not "ok". "accountChanged" and "zoneDeleted" have also turned sync off.
   * "internalError" is a failure on this device, such as a full disk.
   */
  cause: z
    .enum([
      "offline",
      "noAccount",
      "cloudFull",
      "unavailable",
      "refused",
      "accountChanged",
      "zoneDeleted",
      "internalError",
    ])
    .nullable(),
});

/** The part of the state that survives a restart. */
export type SavedSyncState = z.infer<typeof savedSyncStateSchema>;

export type SyncCause = NonNullable<SavedSyncState["cause"]>;

type SyncStatus = "ok" | "offline" | "noAccount" | "error";

export interface SyncState extends SavedSyncState, SyncCounts {
  status: SyncStatus;
  isSyncing: boolean;
  /** Records received so far by a pull of several pages, such as a first sync. Otherwise null. */
  downloadedCount: number | null;
}

export function getSyncStatus(cause: SyncCause | null): SyncStatus {
  if (cause === null) return "ok";
  return cause === "offline" || cause === "noAccount" ? cause : "error";
}
