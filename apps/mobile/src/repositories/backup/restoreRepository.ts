import {
  assertBackupSize,
  type CommandContext,
  parseBackupEnvelope,
  parseBackupRecord,
  planRestore,
  type RestoreChange,
  type RestoreSummary,
  type SyncRecord,
  selectNewerRecords,
  summarizeRestore,
} from "@shotstone/domain";
import { mapInBatches, type ProgressListener } from "@shotstone/sync";

import type { SqlReader } from "../../db/database";
import type { PickedFile } from "../../services/appServices";
import { createCommandContext, type LocalStore } from "../store/localStore";
import { loadRecords } from "../store/recordRepository";
import { saveRecords } from "../store/saveRecords";
import { markRecordsRestored } from "./restoredRecordRepository";
import { splitProgress } from "./splitProgress";

/** A valid backup, and what restoring it would write. */
export type RestorePreview = {
  fileName: string;
  createdAt: string;
  records: SyncRecord[];
  summary: RestoreSummary;
};

// The approximate share of each task's duration that its first step takes.
const VALIDATION_FRACTION = 0.5;
const PLANNING_FRACTION = 0.15;

async function parseRecords(
  values: unknown[],
  onProgress: ProgressListener,
): Promise<SyncRecord[]> {
  const batches = await mapInBatches(
    values,
    (batch, startIndex) =>
      batch.map((value, index) => parseBackupRecord(value, startIndex + index)),
    { onProgress },
  );
  // Two backups that were joined in an editor hold some ids twice.
  return selectNewerRecords(batches.flat(), new Map());
}

async function planChanges(
  reader: SqlReader,
  records: SyncRecord[],
  context: CommandContext,
  onProgress: ProgressListener,
): Promise<RestoreChange[]> {
  async function planBatch(batch: SyncRecord[]): Promise<RestoreChange[]> {
    const ids = batch.map((record) => record.id);
    return planRestore(batch, await loadRecords(reader, ids), context);
  }
  return (await mapInBatches(records, planBatch, { onProgress })).flat();
}

/** Writes nothing. Rejects with a `BackupError` if `file` is not a valid backup. */
export async function previewRestore(
  store: LocalStore,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<RestorePreview> {
  assertBackupSize(file.byteCount);
  const { createdAt, records: values } = parseBackupEnvelope(await file.readText());

  const [onValidationProgress, onPlanningProgress] = splitProgress(onProgress, VALIDATION_FRACTION);
  const records = await parseRecords(values, onValidationProgress);
  const context = createCommandContext(store);
  const changes = await planChanges(store.database, records, context, onPlanningProgress);
  return { fileName: file.fileName, createdAt, records, summary: summarizeRestore(changes) };
}

/** Merges `records` in one transaction. It plans again, because a sync may follow the preview. */
export async function restoreRecords(
  store: LocalStore,
  records: SyncRecord[],
  onProgress?: ProgressListener,
): Promise<void> {
  const [onPlanningProgress, onSavingProgress] = splitProgress(onProgress, PLANNING_FRACTION);
  await saveRecords(
    store,
    async (transaction, context) => {
      const changes = await planChanges(transaction, records, context, onPlanningProgress);
      await markRecordsRestored(transaction, records, context.now);
      return changes.map((change) => change.record);
    },
    onSavingProgress,
  );
}
