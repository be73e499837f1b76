import type { Clock } from "@shotstone/domain";

import type { CloudStore } from "../cloud/cloudStore";
import type { SyncState } from "../state/syncState";
import type { SyncStateStorage } from "../state/syncStateStorage";
import type { SyncRepository } from "./syncRepository";

export interface SyncServiceOptions {
  cloudStore: CloudStore;
  repository: SyncRepository;
  stateStorage: SyncStateStorage;
  clock: Clock;
}

/** No method rejects: a failure appears in the state as its `status` and `cause`. */
export interface SyncService {
  /** Returns the same object until the state changes, as `useSyncExternalStore` requires. */
  getState(): SyncState;
  subscribe(listener: () => void): () => void;

  /** Runs the sync that opening the app triggers. No cloud call is made before this. */
  start(): Promise<void>;
  /** Cancels every timer and subscription. `start` may be called again. */
  stop(): void;

  /** Turns sync on, which is the user's consent for the account that is signed in. */
  enable(): Promise<void>;
  disable(): void;

  /** Lists the whole cloud, then uploads what it lacks. */
  syncNow(): Promise<void>;
  /** Downloads the changes since the last pull. Does not wait for a long upload. */
  pullChanges(): Promise<void>;
  /** Uploads the queue without a listing. Call it after every local write. */
  pushChanges(): Promise<void>;

  /** Pulls every `intervalMs` while the app is in the foreground. Null ends polling. */
  setPollInterval(intervalMs: number | null): void;
  /** Returning to the foreground syncs at once. Nothing polls or retries in the background. */
  setForeground(isForeground: boolean): void;
}
