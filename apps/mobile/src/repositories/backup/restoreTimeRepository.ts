import {
  type CommandContext,
  formatTimestamp,
  isDeletion,
  planRestore,
  type SyncRecord,
  selectNewerRecords,
} from "@shotstone/domain";

import type { SqlReader, Transaction } from "../../db/database";
import { getMetadata, setMetadata } from "../store/metadataRepository";
import { loadQueuedRecords } from "../sync/syncQueueRepository";

const RESTORED_AT_KEY = "restoredAt";

export function saveRestoreTime(transaction: Transaction, time: number): Promise<void> {
  return setMetadata(transaction, RESTORED_AT_KEY, formatTimestamp(time));
}

/**
 * A restore also reverts the deletions that preceded it but had not reached this device. Returns
 * the versions that beat those among `pulledRecords`, for the records that are not yet uploaded.
 */
export async function revertDeletionsBeforeRestore(
  reader: SqlReader,
  pulledRecords: SyncRecord[],
  context: CommandContext,
): Promise<SyncRecord[]> {
  const restoredAt = await getMetadata(reader, RESTORED_AT_KEY);
  if (restoredAt === null) return [];

  const tombstones = selectNewerRecords(pulledRecords, new Map()).filter(
    (record) => isDeletion(record) && record.updatedAt < restoredAt,
  );
  const ids = tombstones.map((tombstone) => tombstone.id);
  const changes = planRestore(await loadQueuedRecords(reader, ids), tombstones, context);
  return changes.map((change) => change.record);
}
