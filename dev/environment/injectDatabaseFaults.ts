import type { Database } from "@shotstone/mobile/src/db/database";
import { createEmitter } from "@shotstone/sync";

/** "blocked" holds every query and transaction until the fault changes. "failing" rejects them. */
export type DatabaseFault = "blocked" | "failing" | null;

export interface DatabaseWithFaults extends Database {
  getFault(): DatabaseFault;
  setFault(fault: DatabaseFault): void;
  subscribeToFault(listener: () => void): () => void;
}

export function injectDatabaseFaults(database: Database): DatabaseWithFaults {
  const faultEmitter = createEmitter();
  const blockedCallbacks: (() => void)[] = [];
  let fault: DatabaseFault = null;

  async function runWithFault<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (fault === "blocked") await new Promise<void>((resolve) => blockedCallbacks.push(resolve));
    if (fault === "failing") throw new Error('The injected database fault is "failing"');
    return operation();
  }

  return {
    queryRows: (sql, parameters) => runWithFault(() => database.queryRows(sql, parameters)),
    runTransaction: (task) => runWithFault(() => database.runTransaction(task)),
    close: database.close,
    getFault: () => fault,
    setFault(newFault) {
      fault = newFault;
      faultEmitter.emit();
      if (fault !== "blocked") for (const callback of blockedCallbacks.splice(0)) callback();
    },
    subscribeToFault: faultEmitter.subscribe,
  };
}
