import { hasCloudErrorCode } from "../cloud/cloudError";
import type { Cursor } from "../cloud/cloudStore";
import type { AccountBoundStore } from "./accountBoundStore";
import { parsePayloads } from "./parsePayloads";
import type { PulledPage, SyncRepository } from "./syncRepository";

/** Stores every page after the saved cursor. `onProgress` is called between pages. */
export async function pullRecords(
  store: AccountBoundStore,
  repository: SyncRepository,
  onProgress: (downloadedCount: number) => void,
): Promise<void> {
  let cursor = await repository.getCursor();
  let downloadedCount = 0;
  let canRestart = true;
  while (true) {
    const page: PulledPage = await fetchPage(store, cursor, { canRestart });
    // A second restart fails the round, so that a cursor which always expires cannot loop.
    if (page.sinceCursor !== cursor) canRestart = false;
    await repository.savePage(page);
    if (!page.hasMore) return;

    cursor = page.cursor;
    downloadedCount += page.records.length;
    onProgress(downloadedCount);
  }
}

async function fetchPage(
  store: AccountBoundStore,
  sinceCursor: Cursor | null,
  { canRestart }: { canRestart: boolean },
): Promise<PulledPage> {
  try {
    const { payloads, cursor, hasMore } = await store.listRecords(sinceCursor);
    return { ...(await parsePayloads(payloads)), sinceCursor, cursor, hasMore };
  } catch (error) {
    if (!canRestart || !hasCloudErrorCode(error, "cursorExpired")) throw error;
    return fetchPage(store, null, { canRestart: false });
  }
}
