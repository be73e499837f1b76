import { getRecordGameId, type RecordType, type SyncRecord } from "./syncRecord";

/** What every version of a record has in common, besides its id. */
export type RecordIdentity = { recordType: RecordType; gameId: string | null };

export function getRecordIdentity(record: SyncRecord): RecordIdentity {
  return { recordType: record.recordType, gameId: getRecordGameId(record) };
}

/** False if `record` only reuses the id of a record with `identity`, which it must not replace. */
export function hasIdentity(record: SyncRecord, identity: RecordIdentity): boolean {
  return record.recordType === identity.recordType && getRecordGameId(record) === identity.gameId;
}
