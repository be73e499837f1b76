import type { Database, SqlConnection, SqlValue } from "@shotstone/mobile/src/db/database";
import { initializeDatabase } from "@shotstone/mobile/src/db/initializeDatabase";
import initSqlJs from "sql.js";

/** Opens real SQLite in memory, compiled to WebAssembly so that Node needs no native build. */
export async function openSqlJsConnection(): Promise<SqlConnection> {
  const sqlite = new (await initSqlJs()).Database();
  return {
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows: Row[] = [];
      const statement = sqlite.prepare(sql, parameters);
      try {
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    async runStatement(sql, parameters = []) {
      sqlite.run(sql, parameters);
    },
    async runScript(sql) {
      sqlite.run(sql);
    },
    close: async () => sqlite.close(),
  };
}

export async function openSqlJsDatabase(): Promise<Database> {
  return initializeDatabase(await openSqlJsConnection());
}
