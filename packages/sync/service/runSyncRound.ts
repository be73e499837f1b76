import { type Clock, formatTimestamp } from "@shotstone/domain";

import type { SyncStateStore } from "../state/syncStateStore";
import type { AccountBoundStore } from "./accountBoundStore";
import { pullRecords } from "./pullRecords";
import { pushBatch } from "./pushBatch";
import type { SyncRepository } from "./syncRepository";

export type SyncTask = "authorize" | "clearCursor" | "retryRefused" | "pull" | "push";

interface SyncRoundContext {
  store: AccountBoundStore;
  repository: SyncRepository;
  stateStore: SyncStateStore;
  clock: Clock;
}

/**
 * Takes each task out of `pendingTasks` and runs it, then uploads one batch. A failed pull and an
 * unfinished upload are added back for the next round.
 */
export async function runSyncRound(
  pendingTasks: Set<SyncTask>,
  { store, repository, stateStore, clock }: SyncRoundContext,
): Promise<void> {
  if (pendingTasks.delete("authorize")) await store.bindCurrentAccount();
  if (pendingTasks.delete("retryRefused")) await repository.clearRefusedMarks();

  if (pendingTasks.delete("pull")) {
    try {
      if (pendingTasks.delete("clearCursor")) await repository.clearCursor();
      await pullRecords(store, repository, (downloadedCount) =>
        stateStore.updateState({ downloadedCount, cause: null }),
      );
      stateStore.updateState({
        lastSyncAt: formatTimestamp(clock.getTime()),
        downloadedCount: null,
      });
    } catch (error) {
      pendingTasks.add("pull");
      throw error;
    }
  }

  pendingTasks.delete("push");
  await pushBatch(store, repository);
  const counts = await repository.getCounts();
  if (counts.pendingCount > counts.refusedCount) pendingTasks.add("push");
  stateStore.updateState({ ...counts, cause: null });
}
