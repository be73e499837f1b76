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
  | "invalidHeader"
  | "invalidRecord";

/** Locates an invalid field. `recordNumber` starts at 1, and is absent for a header field. */
type FieldLocation = { recordNumber?: number; fieldName: string };

/** The reason why a file cannot be restored. The UI translates `code`. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly location: FieldLocation | null;

  constructor(code: BackupErrorCode, message: string, location: FieldLocation | null = null) {
    super(message);
    this.name = "BackupError";
    this.code = code;
    this.location = location;
  }
}
