import type { SyncRecord } from "@shotstone/domain";

import { DEFAULT_ACCOUNT_ID, type FakeCloudStore } from "../fakeCloudStore";

const CURSOR_PREFIX = "history:";
const PAGE_SIZE = 1000;

/**
 * Makes a full listing of the default account start with the scenario's earlier games. They are
 * generated only then, so that a reload takes no longer with 2,000 games than with none.
 */
export function addCloudHistory(
  store: FakeCloudStore,
  getHistory: () => SyncRecord[],
): FakeCloudStore {
  return {
    ...store,

    async listRecords(sinceCursor) {
      if (sinceCursor !== null && !sinceCursor.startsWith(CURSOR_PREFIX)) {
        return store.listRecords(sinceCursor);
      }
      // Requested for every page, so that the fake's delay and failures apply to the history too.
      const pageAfterHistory = await store.listRecords(null);
      const status = await store.getStatus();
      if (status.status !== "ok" || status.accountId !== DEFAULT_ACCOUNT_ID)
        return pageAfterHistory;

      const startIndex = Number(sinceCursor?.slice(CURSOR_PREFIX.length) ?? 0);
      const records = getHistory().slice(startIndex, startIndex + PAGE_SIZE);
      if (records.length === 0) return pageAfterHistory;
      return {
        payloads: records.map((record) => JSON.stringify(record)),
        cursor: `${CURSOR_PREFIX}${startIndex + PAGE_SIZE}`,
        hasMore: true,
      };
    },
  };
}
