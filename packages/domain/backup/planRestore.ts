import { reviseGame } from "../game/reviseGame";
import { getRecordIdentity, hasIdentity } from "../record/recordIdentity";
import {
  type CommandContext,
  createRecordHeader,
  isNewerVersion,
  reviseRecord,
} from "../record/recordVersion";
import type { SyncRecord } from "../record/syncRecord";
import { isDeletion } from "./backupFormat";

type RestoreAction = "add" | "undelete" | "update";

/** One record that a restore writes. */
export type RestoreChange = { action: RestoreAction; record: SyncRecord };

/**
 * Returns a version that beats `tombstone` on every device. The backup supplies only the fields
 * that the deletion erased, because the tombstone's other fields may hold newer edits.
 */
function undeleteRecord(
  backupRecord: SyncRecord,
  tombstone: SyncRecord,
  context: CommandContext,
): SyncRecord {
  if (tombstone.recordType === "game") return reviseGame(tombstone, { deleted: false }, context);
  if ("name" in tombstone && "name" in backupRecord) {
    return reviseRecord(tombstone, { deleted: false, name: backupRecord.name }, context);
  }
  const { updatedAt, deviceId } = createRecordHeader(tombstone.id, tombstone, context);
  return { ...backupRecord, updatedAt, deviceId };
}

function planChange(
  record: SyncRecord,
  storedRecord: SyncRecord | undefined,
  context: CommandContext,
): RestoreChange | null {
  if (!storedRecord) return { action: "add", record };
  if (!hasIdentity(record, getRecordIdentity(storedRecord))) return null;

  const isBackupNewer = isNewerVersion(record, storedRecord);
  if (!isDeletion(storedRecord)) return isBackupNewer ? { action: "update", record } : null;
  return {
    action: "undelete",
    record: isBackupNewer ? record : undeleteRecord(record, storedRecord, context),
  };
}

/** Returns what restoring `backupRecords` writes, given the stored records that have their ids. */
export function planRestore(
  backupRecords: SyncRecord[],
  storedRecords: SyncRecord[],
  context: CommandContext,
): RestoreChange[] {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  return backupRecords
    .filter((record) => !isDeletion(record))
    .map((record) => planChange(record, storedById.get(record.id), context))
    .filter((change) => change !== null);
}
