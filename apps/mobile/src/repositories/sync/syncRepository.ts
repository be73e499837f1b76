import { type CommandContext, type SyncRecord, selectNewerRecords } from "@shotstone/domain";
import {
  type PulledPage,
  parsePayloads,
  type SyncCounts,
  type SyncRepository,
} from "@shotstone/sync";

import type { SqlReader, SqlValue, Transaction } from "../../db/database";
import {
  clearRestoredMarks,
  hasRestoredMarks,
  revertDeletionsBeforeRestore,
} from "../backup/restoredRecordRepository";
import { createCommandContext, type LocalStore } from "../store/localStore";
import { getMetadata, setMetadata } from "../store/metadataRepository";
import { mergeRecords, queueRecords } from "../store/saveRecords";
import { keepOwnGamesLive } from "./keepOwnGamesLive";
import {
  addRejectedPayloads,
  clearRejectedPayloads,
  listRejectedPayloads,
  retainRejectedPayloads,
} from "./rejectedRecordRepository";
import {
  listQueueEntries,
  markAllRecordsUnlisted,
  markRecordsListed,
  queueUnlistedRecords,
} from "./syncQueueRepository";

const ACCOUNT_ID_KEY = "cloudAccountId";
const CURSOR_KEY = "cloudCursor";

export function createSyncRepository(store: LocalStore): SyncRepository {
  const { database } = store;

  function runStatement(sql: string, parameters?: SqlValue[]): Promise<void> {
    return database.runTransaction((transaction) => transaction.runStatement(sql, parameters));
  }

  return {
    getCounts: () => getCounts(database),

    getAccountId: () => getMetadata(database, ACCOUNT_ID_KEY),
    saveAccountId: (accountId) =>
      database.runTransaction(async (transaction) => {
        await setMetadata(transaction, ACCOUNT_ID_KEY, accountId);
        await clearCursor(transaction);
      }),

    listQueueEntries: (limit) => listQueueEntries(database, limit),
    removeQueueEntry: (sequence) =>
      runStatement("DELETE FROM sync_queue WHERE sequence = ?", [sequence]),
    markQueueEntryRefused: (sequence) =>
      runStatement("UPDATE sync_queue SET is_refused = 1 WHERE sequence = ?", [sequence]),
    clearRefusedMarks: () => runStatement("UPDATE sync_queue SET is_refused = 0 WHERE is_refused"),

    getCursor: () => getMetadata(database, CURSOR_KEY),
    clearCursor: () => database.runTransaction(clearCursor),
    savePage: (page) => savePage(store, page),
    reparseRejectedPayloads: () => reparseRejectedPayloads(store),
  };
}

async function getCounts(reader: SqlReader): Promise<SyncCounts> {
  const [counts] = await reader.queryRows<SyncCounts>(
    `SELECT (SELECT count(*) FROM sync_queue) AS pendingCount,
            (SELECT count(*) FROM sync_queue WHERE is_refused) AS refusedCount,
            (SELECT count(*) FROM rejected_records) AS rejectedCount`,
  );
  if (!counts) throw new Error("The query for the sync counts returned no row");
  return counts;
}

function clearCursor(transaction: Transaction): Promise<void> {
  return transaction.runStatement("DELETE FROM metadata WHERE key = ?", [CURSOR_KEY]);
}

/** Returns new local versions that beat the pulled records which this device must not accept. */
async function createOverridingRecords(
  reader: SqlReader,
  pulledRecords: SyncRecord[],
  context: CommandContext,
): Promise<SyncRecord[]> {
  const newestRecords = selectNewerRecords(pulledRecords, new Map());
  return [
    ...(await keepOwnGamesLive(reader, newestRecords, context)),
    ...(await revertDeletionsBeforeRestore(reader, newestRecords, context)),
  ];
}

function isUnchanged({ records, rejectedPayloads, sinceCursor, cursor }: PulledPage): boolean {
  return records.length === 0 && rejectedPayloads.length === 0 && cursor === sinceCursor;
}

async function savePage(store: LocalStore, page: PulledPage): Promise<void> {
  // An idle poll writes nothing.
  if (isUnchanged(page) && !(await hasRestoredMarks(store.database))) return;

  const changes = await store.database.runTransaction(async (transaction) => {
    if (page.sinceCursor === null) {
      await markAllRecordsUnlisted(transaction);
      // The listing brings back each rejected payload that is still in the cloud.
      await clearRejectedPayloads(transaction);
    }
    const context = createCommandContext(store);
    const overridingRecords = await createOverridingRecords(transaction, page.records, context);
    const changes = await mergeRecords(transaction, [...page.records, ...overridingRecords]);
    await queueRecords(transaction, overridingRecords);
    await markRecordsListed(transaction, page.records);
    await addRejectedPayloads(transaction, page.rejectedPayloads);
    await setMetadata(transaction, CURSOR_KEY, page.cursor);
    if (!page.hasMore) {
      await queueUnlistedRecords(transaction);
      await clearRestoredMarks(transaction);
    }
    return changes;
  });
  store.publishCommit(changes, "cloud");
}

async function reparseRejectedPayloads(store: LocalStore): Promise<void> {
  const storedPayloads = await listRejectedPayloads(store.database);
  const { records, rejectedPayloads } = await parsePayloads(storedPayloads);
  if (records.length === 0) return;

  const changes = await store.database.runTransaction(async (transaction) => {
    await retainRejectedPayloads(transaction, rejectedPayloads);
    return mergeRecords(transaction, records);
  });
  store.publishCommit(changes, "cloud");
}
