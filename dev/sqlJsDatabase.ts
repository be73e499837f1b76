import type { Database, SqlConnection, SqlValue } from "@shotstone/mobile/src/db/database";
import { initializeDatabase } from "@shotstone/mobile/src/db/initializeDatabase";
import initSqlJs, { type Statement } from "sql.js";

/** Opens real SQLite in memory, compiled to WebAssembly so that Node needs no native build. */
export async function openSqlJsConnection(): Promise<SqlConnection> {
  const sqlite = new (await initSqlJs()).Database();
  const statementsBySql = new Map<string, Statement>();

  async function queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = statementsBySql.get(sql) ?? sqlite.prepare(sql);
    statementsBySql.set(sql, statement);
    try {
      const rows: Row[] = [];
      statement.bind(parameters);
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.reset();
    }
  }

  return {
    queryRows,
    async runStatement(sql, parameters) {
      await queryRows(sql, parameters);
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
