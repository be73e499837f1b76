import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "./database";

export async function openExpoConnection(fileName: string): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync(fileName);
  return {
    queryRows: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
    async runStatement(sql, parameters = []) {
      await sqlite.runAsync(sql, parameters);
    },
    runScript: (sql) => sqlite.execAsync(sql),
    close: () => sqlite.closeAsync(),
  };
}
