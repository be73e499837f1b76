import { openSqlJsConnection, openSqlJsDatabase } from "@shotstone/dev/sqlJsDatabase";
import { expect, test } from "vitest";

import { initializeDatabase } from "./initializeDatabase";

const INSERT_ROW = "INSERT INTO metadata (key, value) VALUES ('sheet', 'C')";
const SELECT_ROWS = "SELECT value FROM metadata";

test("opening a database again keeps its rows", async () => {
  const connection = await openSqlJsConnection();
  await initializeDatabase(connection);
  await connection.runStatement(INSERT_ROW);

  const database = await initializeDatabase(connection);

  expect(await database.queryRows(SELECT_ROWS)).toEqual([{ value: "C" }]);
});

test("a database from a newer release is refused", async () => {
  const connection = await openSqlJsConnection();
  await connection.runScript("PRAGMA user_version = 99");

  await expect(initializeDatabase(connection)).rejects.toThrow("received 99");
});

test("a query does not see the rows of a transaction that later fails", async () => {
  const database = await openSqlJsDatabase();
  let concurrentQuery = null;

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runStatement(INSERT_ROW);
      concurrentQuery = database.queryRows(SELECT_ROWS);
      throw new Error("task failed");
    }),
  ]);

  expect(await concurrentQuery).toEqual([]);
});

test("a full disk is reported as such, not as a failed rollback", async () => {
  const database = await openSqlJsDatabase();
  await database.queryRows("PRAGMA max_page_count = 1");

  const write = database.runTransaction((transaction) =>
    transaction.runStatement("INSERT INTO metadata VALUES ('large', ?)", ["x".repeat(100_000)]),
  );

  await expect(write).rejects.toThrow("disk is full");
});
