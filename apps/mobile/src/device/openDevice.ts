import { createSyncService, createSyncStateStorage, type SyncService } from "@shotstone/sync";
import type { QueryClient } from "@tanstack/react-query";

import type { Database } from "../db/database";
import { createQueryClient, invalidateChangedQueries } from "../queries/queryClient";
import { createLocalStore, type LocalStore } from "../repositories/store/localStore";
import { createSyncRepository } from "../repositories/sync/syncRepository";
import type { DeviceServices } from "../services/appServices";

const SYNC_STATE_KEY = "syncState";

/** One running installation. */
export type Device = { store: LocalStore; syncService: SyncService; queryClient: QueryClient };

async function createDevice(database: Database, services: DeviceServices): Promise<Device> {
  const { clock, cloudStore, createId, keyValueStorage } = services;
  const store = await createLocalStore({ database, clock, createId });
  const queryClient = createQueryClient();
  const syncService = await createSyncService({
    cloudStore,
    repository: createSyncRepository(store),
    stateStorage: createSyncStateStorage(keyValueStorage, SYNC_STATE_KEY),
    clock,
  });

  store.subscribeToCommits((changes, origin) => {
    void invalidateChangedQueries(queryClient, changes);
    if (origin === "local") void syncService.pushChanges();
  });

  const reportSyncEnabled = (): void =>
    services.reportSyncEnabled?.(syncService.getState().enabled);
  reportSyncEnabled();
  syncService.subscribe(reportSyncEnabled);
  return { store, syncService, queryClient };
}

/** Opens the database and connects its commits to the queries and to sync. Makes no cloud call. */
export async function openDevice(services: DeviceServices): Promise<Device> {
  const database = await services.openDatabase();
  try {
    return await createDevice(database, services);
  } catch (error) {
    // expo-sqlite reuses an open connection, so a retry would otherwise get the one that failed.
    await database.close();
    throw error;
  }
}
