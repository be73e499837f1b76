import type { SyncRecord } from "@shotstone/domain";

import type { Cursor } from "../cloud/cloudStore";

export interface QueueEntry {
  /** Identifies one write. Editing the record again replaces the entry with a later one. */
  sequence: number;
  record: SyncRecord;
}

export interface ParsedPayloads {
  records: SyncRecord[];
  rejectedPayloads: string[];
}

export interface PulledPage extends ParsedPayloads {
  /** The cursor that the page was requested with. Null starts a full listing. */
  sinceCursor: Cursor | null;
  cursor: Cursor;
  hasMore: boolean;
}

export interface SyncCounts {
  /** Local changes that the cloud has not acknowledged. */
  pendingCount: number;
  /** The pending changes that the cloud refused one by one. */
  refusedCount: number;
  /** Payloads in the cloud that this version of the app cannot read. */
  rejectedCount: number;
}

/** The local storage that sync needs. Each method is one transaction. */
export interface SyncRepository {
  getCounts(): Promise<SyncCounts>;

  /** Returns the account for which the user turned sync on, once one is known. */
  getAccountId(): Promise<string | null>;
  /** Also clears the cursor, which is valid for one account only. */
  saveAccountId(accountId: string): Promise<void>;

  /** Returns the entries that are not marked as refused, in the order of last write. */
  listQueueEntries(limit: number): Promise<QueueEntry[]>;
  removeQueueEntry(sequence: number): Promise<void>;
  markQueueEntryRefused(sequence: number): Promise<void>;
  clearRefusedMarks(): Promise<void>;

  getCursor(): Promise<Cursor | null>;
  clearCursor(): Promise<void>;
  /**
   * Merges the page and stores its cursor. The last page of a full listing also queues each local
   * version that no page of the listing contained.
   */
  savePage(page: PulledPage): Promise<void>;
  /** Merges the rejected payloads that this version of the app can read. */
  reparseRejectedPayloads(): Promise<void>;
}
