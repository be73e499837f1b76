import { Mutex } from "async-mutex";

import type { Database, SqlConnection, Transaction } from "./database";
import { migrateDatabase } from "./migrateDatabase";

async function runTransaction<Result>(
  connection: SqlConnection,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await connection.runScript("BEGIN");
  try {
    const result = await task(connection);
    await connection.runScript("COMMIT");
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk; ROLLBACK then fails.
    await connection.runScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

/** Migrates the database behind `connection`. On failure it closes it and leaves the file as it is. */
export async function initializeDatabase(connection: SqlConnection): Promise<Database> {
  // One connection has one transaction state, so a concurrent statement would join an open transaction.
  const mutex = new Mutex();
  const database: Database = {
    queryRows: (sql, parameters) => mutex.runExclusive(() => connection.queryRows(sql, parameters)),
    runTransaction: (task) => mutex.runExclusive(() => runTransaction(connection, task)),
    close: () => mutex.runExclusive(() => connection.close()),
  };

  try {
    await connection.runScript("PRAGMA journal_mode = WAL");
    await database.runTransaction(migrateDatabase);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
