import type { SyncRecord } from "@shotstone/domain";
import type { QueueEntry } from "@shotstone/sync";

import type { SqlReader, Transaction } from "../../db/database";

export async function listQueueEntries(reader: SqlReader, limit: number): Promise<QueueEntry[]> {
  const rows = await reader.queryRows<{ sequence: number; payload: string }>(
    `SELECT sequence, payload FROM sync_queue JOIN records ON records.id = record_id
     WHERE NOT is_refused ORDER BY sequence LIMIT ?`,
    [limit],
  );
  return rows.map(({ sequence, payload }) => ({ sequence, record: JSON.parse(payload) }));
}

/** Starts a full listing by assuming that the cloud lacks every local record. */
export function markAllRecordsUnlisted(transaction: Transaction): Promise<void> {
  return transaction.runScript("INSERT OR IGNORE INTO unlisted_records SELECT id FROM records");
}

/** Call it after the merge: a local version that equals a pulled one needs no upload. */
export async function markRecordsListed(
  transaction: Transaction,
  pulledRecords: SyncRecord[],
): Promise<void> {
  const versions = pulledRecords.map(({ id, updatedAt, deviceId }) => [id, updatedAt, deviceId]);
  for (const tableName of ["sync_queue", "unlisted_records"]) {
    // Both tables are empty throughout the first sync of a new device, its longest.
    const [firstRow] = await transaction.queryRows(`SELECT 1 FROM ${tableName} LIMIT 1`);
    if (!firstRow) continue;

    await transaction.runStatement(
      `DELETE FROM ${tableName} WHERE record_id IN (
         SELECT record_id FROM json_each(?)
         CROSS JOIN ${tableName} ON record_id = value ->> 0
         CROSS JOIN records ON records.id = record_id
         WHERE updated_at = value ->> 1 AND device_id = value ->> 2)`,
      [JSON.stringify(versions)],
    );
  }
}

/** Ends a full listing. A write replaces its row, so `rowid` is the order of last write. */
export function queueUnlistedRecords(transaction: Transaction): Promise<void> {
  return transaction.runScript(
    `REPLACE INTO sync_queue (record_id)
       SELECT record_id FROM unlisted_records CROSS JOIN records ON records.id = record_id
       ORDER BY records.rowid;
     DELETE FROM unlisted_records;`,
  );
}
