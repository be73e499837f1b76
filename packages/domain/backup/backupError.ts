export type BackupErrorCode =
  | "tooLarge"
  | "empty"
  | "notBackup"
  | "csv"
  | "utf16"
  | "notUtf8"
  | "truncated"
  | "malformed"
  | "newerFormat"
  | "invalidRecord";

/** Locates an invalid record. `recordNumber` starts at 1. */
type RecordLocation = { recordNumber: number; fieldName: string };

/** The reason why a file cannot be restored. The UI translates `code`. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly location: RecordLocation | null;

  constructor(code: BackupErrorCode, message: string, location: RecordLocation | null = null) {
    super(message);
    this.name = "BackupError";
    this.code = code;
    this.location = location;
  }
}
