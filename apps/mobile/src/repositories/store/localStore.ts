import type { Clock, CommandContext } from "@shotstone/domain";
import { createEmitter } from "@shotstone/sync";

import type { Database } from "../../db/database";
import { getMetadata, setMetadata } from "./metadataRepository";

/** What one transaction changed. */
export type StoreChanges = {
  gameIds: string[];
  /** A game that is or was final changed, so lists and statistics did too. */
  hasHistoryChanges: boolean;
  /** A season, a league, the profile or the watch settings changed. */
  hasSharedChanges: boolean;
};

export type CommitListener = (changes: StoreChanges, origin: "local" | "cloud") => void;

/** One installation's database and identity, which the repositories take as their first parameter. */
export interface LocalStore {
  database: Database;
  clock: Clock;
  deviceId: string;
  createId(): string;
  publishCommit: CommitListener;
  subscribeToCommits(listener: CommitListener): () => void;
}

type LocalStoreOptions = Pick<LocalStore, "database" | "clock" | "createId">;

function loadDeviceId({ database, createId }: LocalStoreOptions): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const storedId = await getMetadata(transaction, "deviceId");
    if (storedId) return storedId;

    const newId = createId();
    await setMetadata(transaction, "deviceId", newId);
    return newId;
  });
}

export async function createLocalStore(options: LocalStoreOptions): Promise<LocalStore> {
  const commitEmitter = createEmitter<Parameters<CommitListener>>();
  return {
    ...options,
    deviceId: await loadDeviceId(options),
    publishCommit(changes, origin) {
      if (changes.gameIds.length === 0 && !changes.hasSharedChanges) return;
      commitEmitter.emit(changes, origin);
    },
    subscribeToCommits: commitEmitter.subscribe,
  };
}

export function createCommandContext({ clock, deviceId, createId }: LocalStore): CommandContext {
  return { now: clock.getTime(), deviceId, createId };
}
