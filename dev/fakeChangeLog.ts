import { isNewerVersion, type SyncRecord } from "@shotstone/domain";
import { CloudError, type Cursor, type PayloadPage } from "@shotstone/sync";

/** A record, or a raw payload that stands for one written by a faulty or newer app. */
type LogEntry = SyncRecord | string;

export interface FakeChangeLog {
  /** Returns false, and changes nothing, if the log already has this version or a newer one. */
  appendRecord(record: SyncRecord): boolean;
  appendPayload(payload: string): void;
  listPage(sinceCursor: Cursor | null, pageSize: number): PayloadPage;
  /** Returns the newest version of each record, in the order of arrival. */
  getRecords(): SyncRecord[];
}

/** The content of one account of the fake cloud. */
export function createFakeChangeLog(): FakeChangeLog {
  const entries: LogEntry[] = [];
  const newestRecords = new Map<string, SyncRecord>();

  // The cursor names the entry before it, so it is valid exactly when the log has the same content.
  function getCursor(entryCount: number): Cursor {
    const entry = entries[entryCount - 1];
    const version = typeof entry === "object" ? `${entry.id}@${entry.updatedAt}` : typeof entry;
    return `${entryCount}:${version}`;
  }

  function getStartIndex(cursor: Cursor | null): number {
    if (cursor === null) return 0;
    const entryCount = Number.parseInt(cursor, 10);
    if (cursor === getCursor(entryCount)) return entryCount;
    throw new CloudError("cursorExpired", `Cursor "${cursor}" does not match the change log`);
  }

  return {
    appendRecord(record) {
      const storedRecord = newestRecords.get(record.id);
      if (storedRecord && !isNewerVersion(record, storedRecord)) return false;
      entries.push(record);
      newestRecords.delete(record.id);
      newestRecords.set(record.id, record);
      return true;
    },

    appendPayload(payload) {
      entries.push(payload);
    },

    listPage(sinceCursor, pageSize) {
      const startIndex = getStartIndex(sinceCursor);
      const endIndex = Math.min(startIndex + pageSize, entries.length);
      const payloads = entries
        .slice(startIndex, endIndex)
        .filter((entry) => typeof entry === "string" || newestRecords.get(entry.id) === entry)
        .map((entry) => (typeof entry === "string" ? entry : JSON.stringify(entry)));
      return { payloads, cursor: getCursor(endIndex), hasMore: endIndex < entries.length };
    },

    getRecords: () => [...newestRecords.values()],
  };
}
