import { openDatabaseAsync } from "expo-sqlite";

import type { Database } from "./database";
import { initializeDatabase } from "./initializeDatabase";

export async function openExpoDatabase(fileName: string): Promise<Database> {
  const sqlite = await openDatabaseAsync(fileName);
  return initializeDatabase({
    queryRows: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
    async runStatement(sql, parameters = []) {
      await sqlite.runAsync(sql, parameters);
    },
    runScript: (sql) => sqlite.execAsync(sql),
    close: () => sqlite.closeAsync(),
  });
}
