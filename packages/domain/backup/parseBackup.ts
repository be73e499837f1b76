import { z } from "zod";

import { RECORD_FORMAT_VERSION, timestampSchema } from "../record/fieldSchemas";
import { type SyncRecord, syncRecordSchema } from "../record/syncRecord";
import { BackupError } from "./backupError";
import { BACKUP_FORMAT_NAME, REPLACEMENT_CHARACTER } from "./backupFormat";
import { diagnoseInvalidJson } from "./diagnoseInvalidJson";

const MAX_BACKUP_BYTE_COUNT = 100_000_000;

const formatNameSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME) });
const newerVersionSchema = z.object({ formatVersion: z.number().gt(RECORD_FORMAT_VERSION) });
const envelopeSchema = z.object({
  formatVersion: z.literal(RECORD_FORMAT_VERSION),
  createdAt: timestampSchema,
  records: z.array(z.unknown()),
});

/** A backup whose `records` have not been validated yet. */
type BackupEnvelope = z.infer<typeof envelopeSchema>;

/** Call it before reading the file, so that an oversized one is never loaded into memory. */
export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    const message = `byteCount must be at most ${MAX_BACKUP_BYTE_COUNT}, received ${byteCount}`;
    throw new BackupError("tooLarge", message);
  }
}

function assertNotNewerVersion(value: unknown): void {
  const { data } = newerVersionSchema.safeParse(value);
  if (data) {
    const message = `formatVersion must be ${RECORD_FORMAT_VERSION}, received ${data.formatVersion}`;
    throw new BackupError("newerFormat", message);
  }
}

/** A record that is not an object has no field to name, so it is said to lack `recordType`. */
function getInvalidFieldName(error: z.ZodError): string {
  return String(error.issues[0]?.path[0] ?? "recordType");
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError(diagnoseInvalidJson(text), `text is not valid JSON: ${error}`);
  }
}

/** Validates everything but the records, or throws a `BackupError`. */
export function parseBackupEnvelope(text: string): BackupEnvelope {
  // trim() also removes a byte order mark.
  const json = parseJson(text.trim());
  if (!formatNameSchema.safeParse(json).success) {
    throw new BackupError("notBackup", `format must be "${BACKUP_FORMAT_NAME}"`);
  }
  assertNotNewerVersion(json);
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new BackupError("notUtf8", "text contains U+FFFD, so the file is not valid UTF-8");
  }

  const result = envelopeSchema.safeParse(json);
  if (result.success) return result.data;
  throw new BackupError("invalidHeader", z.prettifyError(result.error), {
    fieldName: getInvalidFieldName(result.error),
  });
}

/** Validates the element at `index` of the envelope's `records`, or throws a `BackupError`. */
export function parseBackupRecord(value: unknown, index: number): SyncRecord {
  const result = syncRecordSchema.safeParse(value);
  if (result.success) return result.data;

  assertNotNewerVersion(value);
  throw new BackupError("invalidRecord", `records[${index}]: ${z.prettifyError(result.error)}`, {
    recordNumber: index + 1,
    fieldName: getInvalidFieldName(result.error),
  });
}
