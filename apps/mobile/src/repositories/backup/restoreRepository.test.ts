import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { createSampleHistory } from "@shotstone/dev/sampleData/createSampleHistory";
import { TEST_START_TIME } from "@shotstone/domain/testing/createTestContext";
import { describe, expect, test, vi } from "vitest";

import { createPickedFile } from "../../testing/createPickedFile";
import { restoreBackup } from "../../testing/restoreBackup";
import { getGame, saveGameCommand } from "../game/gameRepository";
import { listLatestGames } from "../history/gameSummaryRepository";
import { saveRecords } from "../store/saveRecords";
import { createSyncRepository } from "../sync/syncRepository";
import { createBackup } from "./backupRepository";
import { previewRestore, restoreRecords } from "./restoreRepository";

// Enough games for several batches.
const GAME_COUNT = 50;
const RECORDS = createSampleHistory({ now: TEST_START_TIME, gameCount: GAME_COUNT });
const GAME_ID = RECORDS.find((record) => record.opponent).gameId;

async function createSource() {
  const source = await openMemoryStore();
  await saveRecords(source, () => RECORDS);
  return { source, backup: await createBackup(source) };
}

function replaceRecords(backup, getRecords) {
  const envelope = JSON.parse(backup);
  return JSON.stringify({ ...envelope, records: getRecords(envelope.records) });
}

function listPayloads(store) {
  return store.database.queryRows("SELECT payload FROM records ORDER BY id");
}

function listSummaries(store) {
  return listLatestGames(store, {}, GAME_COUNT);
}

describe("previewRestore", () => {
  test("counts the games that a restore would add", async () => {
    const { backup } = await createSource();

    const { summary } = await previewRestore(await openMemoryStore(), createPickedFile(backup));

    expect(summary).toMatchObject({ addedGames: 50, undeletedGames: 0, updatedGames: 0 });
  });

  test("counts a game once if the file holds it twice", async () => {
    const { backup } = await createSource();
    const file = createPickedFile(replaceRecords(backup, (records) => [...records, ...records]));

    const { summary } = await previewRestore(await openMemoryStore(), file);

    expect(summary.addedGames).toBe(50);
  });

  test("writes nothing", async () => {
    const { backup } = await createSource();
    const target = await openMemoryStore();

    await previewRestore(target, createPickedFile(backup));

    expect(await listPayloads(target)).toEqual([]);
  });

  test("numbers an invalid record from the start of the file, not of its batch", async () => {
    const { source, backup } = await createSource();
    const file = createPickedFile(replaceRecords(backup, (records) => records.with(700, {})));

    await expect(previewRestore(source, file)).rejects.toMatchObject({
      location: { recordNumber: 701 },
    });
  });

  test("rejects an oversized file without reading it", async () => {
    const file = { fileName: "video.mov", byteCount: 250_000_000, readText: vi.fn() };

    await expect(previewRestore(await openMemoryStore(), file)).rejects.toMatchObject({
      code: "tooLarge",
    });
    expect(file.readText).not.toHaveBeenCalled();
  });
});

describe("restoreRecords", () => {
  test.each([
    ["in order", (records) => records],
    ["in reverse order", (records) => records.reverse()],
  ])("gives a fresh install the same games from records %s", async (_description, getRecords) => {
    const { source, backup } = await createSource();
    const target = await openMemoryStore();

    await restoreBackup(target, replaceRecords(backup, getRecords));

    expect(await listSummaries(target)).toEqual(await listSummaries(source));
  });

  test("queues every restored record for sync", async () => {
    const { backup } = await createSource();
    const target = await openMemoryStore();

    await restoreBackup(target, backup);

    const { pendingCount } = await createSyncRepository(target).getCounts();
    expect(pendingCount).toBe(JSON.parse(backup).records.length);
  });

  test("restores a deleted game with its details, ends and shots", async () => {
    const { source, backup } = await createSource();
    const expectedGame = await getGame(source, GAME_ID);
    await saveGameCommand(source, GAME_ID, { type: "deleteGame" });

    await restoreBackup(source, backup);

    expect(await getGame(source, GAME_ID)).toEqual(expectedGame);
  });

  test("changes nothing the second time", async () => {
    const { source, backup } = await createSource();
    await saveGameCommand(source, GAME_ID, { type: "deleteGame" });
    await restoreBackup(source, backup);
    const expectedPayloads = await listPayloads(source);

    await restoreBackup(source, backup);

    expect(await listPayloads(source)).toEqual(expectedPayloads);
  });

  test("keeps an edit that was saved after the preview", async () => {
    const { backup } = await createSource();
    const target = await openMemoryStore();
    const { records } = await previewRestore(target, createPickedFile(backup));
    await saveRecords(target, () => RECORDS);
    await saveGameCommand(target, GAME_ID, { type: "saveGameDetails", details: { notes: "New" } });

    await restoreRecords(target, records);

    expect((await getGame(target, GAME_ID)).details.notes).toBe("New");
  });

  test("stores nothing if a later batch fails", async () => {
    const { backup } = await createSource();
    const target = await openMemoryStore();
    await target.database.runTransaction((transaction) =>
      transaction.runScript(
        `CREATE TRIGGER fail_late AFTER INSERT ON records WHEN new.rowid > 1000
         BEGIN SELECT raise(ABORT, 'disk is full'); END`,
      ),
    );

    await expect(restoreBackup(target, backup)).rejects.toThrow("disk is full");
    expect(await listPayloads(target)).toEqual([]);
  });

  test("reports progress that rises to 100%", async () => {
    const { backup } = await createSource();
    const percents = [];

    await restoreBackup(
      await openMemoryStore(),
      replaceRecords(backup, (records) => records.slice(0, 1250)),
      (fraction) => percents.push(Math.round(fraction * 100)),
    );

    expect(percents).toEqual([6, 12, 15, 49, 83, 100]);
  });
});
