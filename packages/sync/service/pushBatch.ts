import { hasCloudErrorCode } from "../cloud/cloudError";
import type { AccountBoundStore } from "./accountBoundStore";
import type { SyncRepository } from "./syncRepository";

// Small enough that a pull requested during a long upload waits only seconds for its turn.
const BATCH_SIZE = 20;

/** Uploads the oldest queue entries one at a time, so that a finished game follows its ends. */
export async function pushBatch(
  store: AccountBoundStore,
  repository: SyncRepository,
): Promise<void> {
  const entries = await repository.listQueueEntries(BATCH_SIZE);
  for (const { sequence, record } of entries) {
    try {
      await store.putRecord(record);
      await repository.removeQueueEntry(sequence);
    } catch (error) {
      if (!hasCloudErrorCode(error, "recordRefused")) throw error;
      await repository.markQueueEntryRefused(sequence);
    }
  }
}
