import { isNewerVersion, type RecordVersion } from "./recordVersion";
import type { SyncRecord } from "./syncRecord";

/** Returns, for each id, the newest of `incoming` if it beats the version in `storedVersions`. */
export function selectNewerRecords(
  incoming: SyncRecord[],
  storedVersions: ReadonlyMap<string, RecordVersion>,
): SyncRecord[] {
  const newestById = new Map<string, SyncRecord>();
  for (const record of incoming) {
    const current = newestById.get(record.id) ?? storedVersions.get(record.id);
    if (!current || isNewerVersion(record, current)) newestById.set(record.id, record);
  }
  return [...newestById.values()];
}
