import { flattenGameRecords, type GameRecords } from "../game/gameRecords";
import { RECORD_FORMAT_VERSION } from "../record/fieldSchemas";
import { isPlayRecord, type SyncRecord } from "../record/syncRecord";

export const BACKUP_FORMAT_NAME = "shotstone-backup";

/** The first characters of a backup as the app writes it. */
export const BACKUP_PREFIX = `{"format":"${BACKUP_FORMAT_NAME}"`;

/** What a UTF-8 decoder substitutes for invalid bytes. */
export const REPLACEMENT_CHARACTER = "\uFFFD";

/**
 * True for the tombstone of a game, its details, a season or a league, which a backup omits and a
 * restore reverts. The tombstone of an end or a shot is a correction, and merges like any edit.
 */
export function isDeletion(record: SyncRecord): boolean {
  return record.deleted && !isPlayRecord(record);
}

export function selectBackupRecords(records: GameRecords): SyncRecord[] {
  return records.game.deleted ? [] : flattenGameRecords(records);
}

/** Returns one line of JSON per record, without the deletions. */
export function serializeBackupRecords(records: SyncRecord[]): string[] {
  // Escaping a user's own U+FFFD lets the reader treat a literal one as a decoding error.
  return records
    .filter((record) => !isDeletion(record))
    .map((record) => JSON.stringify(record).replaceAll(REPLACEMENT_CHARACTER, "\\ufffd"));
}

/** Joins the output of `serializeBackupRecords`, which a caller may produce in batches. */
export function formatBackup(recordLines: string[], createdAt: string): string {
  const header = `${BACKUP_PREFIX},"formatVersion":${RECORD_FORMAT_VERSION}`;
  return `${header},"createdAt":"${createdAt}","records":[\n${recordLines.join(",\n")}\n]}\n`;
}
