import {
  type GameRecords,
  getRecordGameId,
  groupRecordsByGame,
  type RecordIdentity,
  type RecordOfType,
  type RecordType,
  type RecordVersion,
  type SyncRecord,
} from "@shotstone/domain";

import type { SqlReader, SqlValue, Transaction } from "../../db/database";
import { insertRows } from "../../db/insertRows";

// A list of ids is bound as one JSON array, because each statement costs several calls into native code.

/** Payloads were validated before they were stored. */
async function selectRecords<Type extends SyncRecord>(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[],
): Promise<Type[]> {
  const rows = await reader.queryRows<{ payload: string }>(
    `SELECT payload FROM records WHERE ${condition}`,
    parameters,
  );
  return rows.map((row) => JSON.parse(row.payload));
}

export async function findRecord<Type extends RecordType>(
  reader: SqlReader,
  recordType: Type,
  id: string,
): Promise<RecordOfType<Type> | null> {
  const condition = "id = ? AND record_type = ?";
  const [record] = await selectRecords<RecordOfType<Type>>(reader, condition, [id, recordType]);
  return record ?? null;
}

/** Returns the records that belong to no game, tombstones included. */
export function listSharedRecords(reader: SqlReader): Promise<SyncRecord[]> {
  return selectRecords(reader, "game_id IS NULL", []);
}

export function loadRecords(reader: SqlReader, ids: string[]): Promise<SyncRecord[]> {
  return selectRecords(reader, "id IN (SELECT value FROM json_each(?))", [JSON.stringify(ids)]);
}

export async function loadGameRecords(
  reader: SqlReader,
  gameIds: string[],
): Promise<GameRecords[]> {
  const condition = "game_id IN (SELECT value FROM json_each(?))";
  return groupRecordsByGame(await selectRecords(reader, condition, [JSON.stringify(gameIds)]));
}

export async function loadRecordVersions(
  reader: SqlReader,
  ids: string[],
): Promise<Map<string, RecordVersion & RecordIdentity>> {
  const rows = await reader.queryRows<RecordVersion & RecordIdentity & { id: string }>(
    `SELECT id, updated_at AS updatedAt, device_id AS deviceId,
            record_type AS recordType, game_id AS gameId
     FROM records WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

export function replaceRecords(transaction: Transaction, records: SyncRecord[]): Promise<void> {
  return insertRows(
    transaction,
    "REPLACE INTO records (id, record_type, game_id, updated_at, device_id, payload)",
    records.map((record) => [
      record.id,
      record.recordType,
      getRecordGameId(record),
      record.updatedAt,
      record.deviceId,
      JSON.stringify(record),
    ]),
  );
}
