import type { Database } from "@shotstone/mobile/src/db/database";
import { initializeDatabase } from "@shotstone/mobile/src/db/initializeDatabase";
import { openExpoConnection } from "@shotstone/mobile/src/db/openExpoConnection";
import { Platform } from "react-native";

// File operations are slow in a private browser window: by default, seeding 2,000 games takes minutes.
const BROWSER_PRAGMAS = `
  PRAGMA page_size = 65536;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY;`;

export async function openDevDatabase(fileName: string): Promise<Database> {
  const connection = await openExpoConnection(fileName);
  if (Platform.OS === "web") await connection.runScript(BROWSER_PRAGMAS);
  return initializeDatabase(connection);
}

export function clearDatabase(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const tables = await transaction.queryRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    for (const { name } of tables) await transaction.runScript(`DELETE FROM ${name}`);
  });
}
