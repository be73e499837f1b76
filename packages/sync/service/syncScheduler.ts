import { CloudError } from "../cloud/cloudError";
import { calculateRetryDelay } from "./calculateRetryDelay";
import type { SyncTask } from "./runSyncRound";

interface SyncSchedulerOptions {
  runRound(pendingTasks: Set<SyncTask>): Promise<void>;
  onFailure(error: unknown): Promise<void>;
  onRunningChange(isRunning: boolean): void;
  canRun(): boolean;
  canRetry(): boolean;
}

export interface SyncScheduler {
  /** Skips any backoff. Resolves when the round that takes `tasks` has succeeded or failed. */
  runNow(...tasks: SyncTask[]): Promise<void>;
  /** Runs `tasks` at once, or with the next retry if the last round failed. */
  runAfterBackoff(...tasks: SyncTask[]): void;
  waitUntilIdle(): Promise<void>;
  cancelPendingTasks(): void;
}

/** Runs one round at a time, coalesces the tasks requested meanwhile and retries failures. */
export function createSyncScheduler(options: SyncSchedulerOptions): SyncScheduler {
  const pendingTasks = new Set<SyncTask>();
  const nextRoundCallbacks: (() => void)[] = [];
  let activeRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function scheduleRetry(error: unknown): void {
    failureCount += 1;
    const retryAfterMs = error instanceof CloudError ? error.retryAfterMs : 0;
    const delayMs = Math.max(calculateRetryDelay(failureCount, Math.random()), retryAfterMs);
    retryTimer = setTimeout(() => {
      cancelRetry();
      if (options.canRetry()) runAfterBackoff("push");
    }, delayMs);
  }

  async function runRound(): Promise<void> {
    try {
      await options.runRound(pendingTasks);
      failureCount = 0;
    } catch (error) {
      await options.onFailure(error);
      const hasImmediateRequest = nextRoundCallbacks.length > 0;
      if (options.canRun() && !hasImmediateRequest) scheduleRetry(error);
    }
  }

  function shouldRunRound(): boolean {
    // A callback can outlive its task, if a round that was already running took the task.
    const hasRequest = pendingTasks.size > 0 || nextRoundCallbacks.length > 0;
    return hasRequest && retryTimer === undefined && options.canRun();
  }

  async function runUntilIdle(): Promise<void> {
    options.onRunningChange(true);
    while (shouldRunRound()) {
      const callbacks = nextRoundCallbacks.splice(0);
      await runRound();
      for (const callback of callbacks) callback();
    }
    activeRun = null;
    options.onRunningChange(false);
  }

  function runAfterBackoff(...tasks: SyncTask[]): void {
    if (!options.canRun()) return;
    for (const task of tasks) pendingTasks.add(task);
    // Starting in a microtask assigns `activeRun` before any listener can request another run.
    if (shouldRunRound()) activeRun ??= Promise.resolve().then(runUntilIdle);
  }

  return {
    runAfterBackoff,

    async runNow(...tasks) {
      if (!options.canRun()) return;
      cancelRetry();
      runAfterBackoff(...tasks);
      await new Promise<void>((resolve) => nextRoundCallbacks.push(resolve));
    },

    async waitUntilIdle() {
      await activeRun;
    },

    cancelPendingTasks() {
      cancelRetry();
      pendingTasks.clear();
      failureCount = 0;
      for (const callback of nextRoundCallbacks.splice(0)) callback();
    },
  };
}
