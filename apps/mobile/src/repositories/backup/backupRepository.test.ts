import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { deleteSeason, flattenGameRecords, saveSeason } from "@shotstone/domain";
import { buildGameRecords } from "@shotstone/domain/testing/buildGame";
import { expect, test } from "vitest";

import { saveGameCommand } from "../game/gameRepository";
import { saveRecords } from "../store/saveRecords";
import { createBackup } from "./backupRepository";

const GAME = buildGameRecords({
  ends: [{ shots: ["draw in good", "hit out miss"] }],
  details: { opponent: "Team Okafor" },
});

async function createStore() {
  const store = await openMemoryStore();
  await saveRecords(store, () => flattenGameRecords(GAME));
  return store;
}

async function listBackupRecords(store) {
  return JSON.parse(await createBackup(store)).records;
}

test("a backup states its format, version and time", async () => {
  const backup = JSON.parse(await createBackup(await openMemoryStore()));

  expect(backup).toEqual({
    format: "shotstone-backup",
    formatVersion: 1,
    createdAt: "2027-01-08T01:00:00.000Z",
    records: [],
  });
});

test("a game's record follows its ends, shots and details", async () => {
  const records = await listBackupRecords(await createStore());

  expect(records.map((record) => record.recordType).join()).toBe("end,shot,shot,gameDetails,game");
});

test("a deleted game leaves no record in a backup", async () => {
  const store = await createStore();
  await saveGameCommand(store, GAME.game.id, { type: "deleteGame" });

  expect(await listBackupRecords(store)).toEqual([]);
});

test("a deleted season is left out", async () => {
  const store = await openMemoryStore();
  await saveRecords(store, (_, context) => [
    deleteSeason(saveSeason(null, { name: "2026–27" }, context), context),
  ]);

  expect(await listBackupRecords(store)).toEqual([]);
});

test("a deleted shot is included as a tombstone", async () => {
  const store = await createStore();
  const shotId = GAME.shots[0].id;
  await saveGameCommand(store, GAME.game.id, { type: "deleteShot", shotId });

  const records = await listBackupRecords(store);

  expect(records.find((record) => record.id === shotId).deleted).toBe(true);
});
