import {
  type CommandContext,
  getRecordGameId,
  hasIdentity,
  type SyncRecord,
  selectNewerRecords,
} from "@shotstone/domain";
import { mapInBatches, type ProgressListener } from "@shotstone/sync";

import type { Transaction } from "../../db/database";
import { refreshGameReferences, rewriteGameSummaries } from "./gameSummaryWriter";
import { createCommandContext, type LocalStore, type StoreChanges } from "./localStore";
import { loadRecordVersions, replaceRecords } from "./recordRepository";

async function storeRecords(
  transaction: Transaction,
  records: SyncRecord[],
): Promise<StoreChanges> {
  const ownerIds = [...new Set(records.map(getRecordGameId))];
  const gameIds = ownerIds.filter((id) => id !== null);

  await replaceRecords(transaction, records);
  if (records.some(({ recordType }) => recordType === "season" || recordType === "league")) {
    await refreshGameReferences(transaction);
  }
  const { hasHistoryChanges } = await rewriteGameSummaries(transaction, gameIds);
  return { gameIds, hasHistoryChanges, hasSharedChanges: ownerIds.includes(null) };
}

/** Replacing an entry gives it a new sequence, which keeps the queue in the order of last write. */
export function queueRecords(transaction: Transaction, records: SyncRecord[]): Promise<void> {
  return transaction.runStatement(
    "REPLACE INTO sync_queue (record_id) SELECT value FROM json_each(?) ORDER BY key",
    [JSON.stringify(records.map((record) => record.id))],
  );
}

function combineChanges(changesList: StoreChanges[]): StoreChanges {
  return {
    gameIds: [...new Set(changesList.flatMap((changes) => changes.gameIds))],
    hasHistoryChanges: changesList.some((changes) => changes.hasHistoryChanges),
    hasSharedChanges: changesList.some((changes) => changes.hasSharedChanges),
  };
}

async function queueAndStoreRecords(
  transaction: Transaction,
  records: SyncRecord[],
  onProgress?: ProgressListener,
): Promise<StoreChanges> {
  async function saveBatch(batch: SyncRecord[]): Promise<StoreChanges> {
    await queueRecords(transaction, batch);
    return storeRecords(transaction, batch);
  }
  return combineChanges(await mapInBatches(records, saveBatch, { onProgress }));
}

/**
 * The one path of a local write. `runCommand` reads what it needs and returns the changed records;
 * they are stored, summarized and queued in the same transaction, or not at all.
 */
export async function saveRecords<Records extends SyncRecord[]>(
  store: LocalStore,
  runCommand: (transaction: Transaction, context: CommandContext) => Records | Promise<Records>,
  onProgress?: ProgressListener,
): Promise<Records> {
  const { records, changes } = await store.database.runTransaction(async (transaction) => {
    const records = await runCommand(transaction, createCommandContext(store));
    return { records, changes: await queueAndStoreRecords(transaction, records, onProgress) };
  });
  store.publishCommit(changes, "local");
  return records;
}

/** Stores those of the pulled `records` that beat the local version. Nothing is queued. */
export async function mergeRecords(
  transaction: Transaction,
  records: SyncRecord[],
): Promise<StoreChanges> {
  const ids = records.map((record) => record.id);
  const storedVersions = await loadRecordVersions(transaction, ids);
  const candidates = records.filter((record) => {
    const storedVersion = storedVersions.get(record.id);
    return !storedVersion || hasIdentity(record, storedVersion);
  });
  return storeRecords(transaction, selectNewerRecords(candidates, storedVersions));
}
