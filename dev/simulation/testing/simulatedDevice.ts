import { initializeDatabase } from "@shotstone/mobile/src/db/initializeDatabase";
import { createLocalStore } from "@shotstone/mobile/src/repositories/store/localStore";
import { createSyncRepository } from "@shotstone/mobile/src/repositories/sync/syncRepository";
import { createSyncService } from "@shotstone/sync";

import { createFakeClock } from "../../fakeClock";
import { createMemorySyncStateStorage } from "../../memorySyncStateStorage";
import { openSqlJsConnection } from "../../sqlJsDatabase";

export class InjectedStorageError extends Error {}

export async function openSimulatedDevice({ name, network, clockOffset, createId }) {
  const connection = await openSqlJsConnection();
  // Avoids the WAL's shared memory, which sql.js never frees and exhausts after 16,000 databases.
  await connection.runScript("PRAGMA locking_mode = EXCLUSIVE");
  let statementsUntilFailure = Number.POSITIVE_INFINITY;
  const database = await initializeDatabase({
    ...connection,
    async runStatement(sql, parameters) {
      statementsUntilFailure -= 1;
      if (statementsUntilFailure === -1) throw new InjectedStorageError(sql);
      await connection.runStatement(sql, parameters);
    },
  });

  const clock = createFakeClock();
  clock.advanceTime(clockOffset);
  const stateStorage = createMemorySyncStateStorage();

  const device = {
    name,
    /** Interrupts whichever transaction is running after `statementCount` more writes. */
    failStatementAfter(statementCount) {
      statementsUntilFailure = statementCount;
    },
    /** Keeps only the database and the saved sync state. Requests in transit may still arrive. */
    async restartApp() {
      device.service?.stop();
      network.disconnectDevice(name);
      device.store = await createLocalStore({ database, clock, createId });
      device.service = await createSyncService({
        cloudStore: network.connectDevice(name),
        repository: createSyncRepository(device.store),
        stateStorage,
        clock,
      });
      void device.service.start();
    },
  };
  await device.restartApp();
  return device;
}
