import { getFailureState } from "../state/getFailureState";
import { loadSyncStateStore } from "../state/syncStateStore";
import { createAccountBoundStore } from "./accountBoundStore";
import { runSyncRound, type SyncTask } from "./runSyncRound";
import { createSyncScheduler } from "./syncScheduler";
import type { SyncService, SyncServiceOptions } from "./syncService";

/** Resolves once the saved state is loaded, without waiting for the cloud. */
export async function createSyncService(options: SyncServiceOptions): Promise<SyncService> {
  const { cloudStore, repository, stateStorage, clock } = options;
  let isStarted = false;
  let isForeground = true;
  let pollIntervalMs: number | null = null;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let unsubscribeFromChanges: (() => void) | undefined;

  await repository.reparseRejectedPayloads();
  const stateStore = await loadSyncStateStore(stateStorage, await repository.getCounts());
  const { getState, subscribe, updateState } = stateStore;
  const store = createAccountBoundStore(cloudStore, repository, isActive);
  const scheduler = createSyncScheduler({
    runRound: (tasks) => runSyncRound(tasks, { store, repository, stateStore, clock }),
    onFailure: handleFailure,
    onRunningChange: (isSyncing) => updateState({ isSyncing, downloadedCount: null }),
    canRun: isActive,
    canRetry: () => isForeground,
  });

  function isActive(): boolean {
    return isStarted && getState().enabled;
  }

  /** Brings the poll timer, the change subscription and the scheduler in line with the state. */
  function updateTriggers(): void {
    clearInterval(pollTimer);
    if (!isActive()) {
      unsubscribeFromChanges?.();
      unsubscribeFromChanges = undefined;
      scheduler.cancelPendingTasks();
      return;
    }
    unsubscribeFromChanges ??= cloudStore.subscribeToChanges(handleChangeNotification);
    if (isForeground && pollIntervalMs !== null) {
      pollTimer = setInterval(() => scheduler.runAfterBackoff("pull"), pollIntervalMs);
    }
  }

  function handleChangeNotification(): void {
    // A notification implies a connection and an account, but not that a service has recovered.
    if (getState().status === "error") scheduler.runAfterBackoff("pull");
    else void scheduler.runNow("pull");
  }

  async function refreshCounts(): Promise<void> {
    try {
      updateState(await repository.getCounts());
    } catch (error) {
      updateState(getFailureState(error));
    }
  }

  async function handleFailure(error: unknown): Promise<void> {
    if (isActive()) {
      updateState(getFailureState(error));
      updateTriggers();
    }
    if (isStarted) await refreshCounts();
  }

  async function runToCompletion(...tasks: SyncTask[]): Promise<void> {
    await scheduler.runNow(...tasks, "retryRefused", "pull");
    await scheduler.waitUntilIdle();
  }

  return {
    getState,
    subscribe,
    syncNow: () => runToCompletion("clearCursor"),
    pullChanges: () => scheduler.runNow("pull"),

    async pushChanges() {
      // With sync off the queue holds every record, and its size is not displayed.
      if (!getState().enabled) return;
      await refreshCounts();
      if (getState().pendingCount > 0) scheduler.runAfterBackoff("push");
      await scheduler.waitUntilIdle();
    },

    async start() {
      isStarted = true;
      updateTriggers();
      await runToCompletion();
    },

    stop() {
      isStarted = false;
      updateTriggers();
    },

    async enable() {
      if (getState().enabled) return;
      updateState({ enabled: true, cause: null });
      updateTriggers();
      await runToCompletion("authorize", "clearCursor");
    },

    disable() {
      updateState({ enabled: false, cause: null });
      updateTriggers();
    },

    setPollInterval(intervalMs) {
      pollIntervalMs = intervalMs;
      updateTriggers();
    },

    setForeground(isNowForeground) {
      if (isNowForeground === isForeground) return;
      isForeground = isNowForeground;
      updateTriggers();
      if (isForeground) void runToCompletion();
    },
  };
}
