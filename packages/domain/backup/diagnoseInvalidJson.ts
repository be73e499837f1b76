import type { BackupErrorCode } from "./backupError";
import { BACKUP_FORMAT_NAME, BACKUP_PREFIX } from "./backupFormat";

/** The number of characters examined at each end of the text. */
const SAMPLE_LENGTH = 1000;
const BACKUP_END_PATTERN = /][\s,]*}/;
/** At least three column names, separated by commas, semicolons or tabs. */
const CSV_HEADER_PATTERN = /^("?[\wÀ-ÿ ]{1,30}"?[,;\t](?! )){2}/;

/** Returns the most specific cause for trimmed `text` that `JSON.parse` has rejected. */
export function diagnoseInvalidJson(text: string): BackupErrorCode {
  if (text === "") return "empty";
  if (BACKUP_PREFIX.startsWith(text)) return "truncated";

  const head = text.slice(0, SAMPLE_LENGTH);
  if (head.includes(BACKUP_FORMAT_NAME)) {
    return BACKUP_END_PATTERN.test(text.slice(-SAMPLE_LENGTH)) ? "malformed" : "truncated";
  }
  // UTF-16 that was decoded as UTF-8 has a NUL beside every ASCII character.
  if (head.replaceAll("\0", "").includes(BACKUP_FORMAT_NAME)) return "utf16";
  return CSV_HEADER_PATTERN.test(head) ? "csv" : "notBackup";
}
