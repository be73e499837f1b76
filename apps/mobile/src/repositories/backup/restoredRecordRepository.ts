import {
  type CommandContext,
  formatTimestamp,
  isDeletion,
  isPlayRecord,
  planRestore,
  type SyncRecord,
} from "@shotstone/domain";

import type { SqlReader, Transaction } from "../../db/database";
import { loadRecords } from "../store/recordRepository";

/** Keeps the ids of those of `records` whose deletion a restore reverts, until a pull completes. */
export function markRecordsRestored(
  transaction: Transaction,
  records: SyncRecord[],
  restoreTime: number,
): Promise<void> {
  const ids = records.filter((record) => !isPlayRecord(record)).map((record) => record.id);
  return transaction.runStatement(
    "REPLACE INTO restored_records (record_id, restored_at) SELECT value, ? FROM json_each(?)",
    [formatTimestamp(restoreTime), JSON.stringify(ids)],
  );
}

export async function hasRestoredMarks(reader: SqlReader): Promise<boolean> {
  return (await reader.queryRows("SELECT 1 FROM restored_records LIMIT 1")).length > 0;
}

export function clearRestoredMarks(transaction: Transaction): Promise<void> {
  return transaction.runScript("DELETE FROM restored_records");
}

/**
 * A restore also reverts the deletions that preceded it but had not reached this device. Returns
 * the versions that beat those among `pulledRecords`.
 */
export async function revertDeletionsBeforeRestore(
  reader: SqlReader,
  pulledRecords: SyncRecord[],
  context: CommandContext,
): Promise<SyncRecord[]> {
  const tombstones = pulledRecords.filter(isDeletion);
  if (tombstones.length === 0) return [];

  const rows = await reader.queryRows<{ id: string }>(
    `SELECT record_id AS id FROM json_each(?)
     CROSS JOIN restored_records ON record_id = value ->> 0 WHERE restored_at > value ->> 1`,
    [JSON.stringify(tombstones.map(({ id, updatedAt }) => [id, updatedAt]))],
  );
  const ids = rows.map((row) => row.id);
  const changes = planRestore(await loadRecords(reader, ids), tombstones, context);
  return changes.map((change) => change.record);
}
