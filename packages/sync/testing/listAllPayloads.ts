import { selectNewerRecords } from "@shotstone/domain";

export async function listAllPayloads(store, sinceCursor = null) {
  const payloads = [];
  let page = { cursor: sinceCursor, hasMore: true };
  while (page.hasMore) {
    page = await store.listRecords(page.cursor);
    payloads.push(...page.payloads);
  }
  return { payloads, cursor: page.cursor };
}

/** Returns what a device would hold after merging the listing. */
export async function listNewestRecords(store, sinceCursor = null) {
  const { payloads } = await listAllPayloads(store, sinceCursor);
  const records = payloads.map((payload) => JSON.parse(payload));
  return selectNewerRecords(records, new Map());
}
