import { readFileSync } from "node:fs";
import path from "node:path";

import { initializeDatabase } from "@shotstone/mobile/src/db/initializeDatabase";
import { getCard } from "@shotstone/mobile/src/repositories/history/cardRepository";
import { restoreBackup } from "@shotstone/mobile/src/testing/restoreBackup";
import { expect, test } from "vitest";

import { openMemoryStore } from "../openMemoryStore";
import { openSqlJsConnection, openSqlJsDatabase } from "../sqlJsDatabase";

const EXPECTED_CARD = {
  seasonName: "2026–27",
  profile: { displayName: "Robin", club: "Lakeview CC" },
  counts: { wins: 1, pointsFor: 2, pointsAgainst: 1, hitInPoints: 7 },
  latestGames: [{ opponent: "Équipe Bélanger" }],
};

function readFixture(fileName) {
  return readFileSync(path.join(import.meta.dirname, fileName), "utf8");
}

async function openReleasedDatabase() {
  const connection = await openSqlJsConnection();
  await connection.runScript(readFixture("database-v1.sql"));
  return initializeDatabase(connection);
}

async function listSchemaStatements(database) {
  const rows = await database.queryRows(
    "SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name",
  );
  return rows.map(({ sql }) => sql.replace(/\s+/g, " "));
}

test("a version 1 database opens with its games", async () => {
  const store = { ...(await openMemoryStore()), database: await openReleasedDatabase() };

  expect(await getCard(store, null)).toMatchObject(EXPECTED_CARD);
});

test("a version 1 database migrates to the schema of a new one", async () => {
  const expected = await listSchemaStatements(await openSqlJsDatabase());

  expect(await listSchemaStatements(await openReleasedDatabase())).toEqual(expected);
});

test("a version 1 backup restores with its games", async () => {
  const store = await openMemoryStore();

  await restoreBackup(store, readFixture("backup-v1.json"));

  expect(await getCard(store, null)).toMatchObject(EXPECTED_CARD);
});
