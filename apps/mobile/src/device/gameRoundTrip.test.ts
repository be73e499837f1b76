import { createFakeCloud } from "@shotstone/dev/fakeCloudStore";
import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { openTestDevice } from "@shotstone/dev/testing/openTestDevice";
import { describe, expect, test } from "vitest";

import { createBackup } from "../repositories/backup/backupRepository";
import { previewRestore, restoreRecords } from "../repositories/backup/restoreRepository";
import { getGame } from "../repositories/game/gameRepository";
import { getGamesPage } from "../repositories/history/gameListRepository";
import { sumGames } from "../repositories/history/gameSummaryRepository";
import { createPickedFile } from "../testing/createPickedFile";
import { saveTestGames } from "../testing/saveTestGames";

/** Saves `game` on one device, restores its backup on a second and syncs it to the returned third. */
async function transferGame(game) {
  const firstStore = await openMemoryStore();
  const [gameId] = await saveTestGames(firstStore, [game]);
  const backupFile = createPickedFile(await createBackup(firstStore));

  const cloud = createFakeCloud();
  const secondDevice = await openTestDevice(cloud.createStore("second"));
  const { records } = await previewRestore(secondDevice.store, backupFile);
  await restoreRecords(secondDevice.store, records);
  await secondDevice.service.pushChanges();

  const { store } = await openTestDevice(cloud.createStore("third"));
  return { store, gameId };
}

describe.each([
  ["an emoji", "Roy 👩‍👩‍👧🥌"],
  ["right-to-left text", "\u200fفريق الصقور"],
  ["a NUL", "Roy\0Smith"],
  ["a lone surrogate", "Roy \ud83e"],
])("an opponent with %s", (_name, opponent) => {
  const game = { details: { opponent, event: "Bonspiel" } };

  test("arrives unchanged", async () => {
    const { store, gameId } = await transferGame(game);

    expect((await getGame(store, gameId)).details.opponent).toBe(opponent);
  });

  test("is found by a search", async () => {
    const { store } = await transferGame(game);

    expect((await getGamesPage(store, { search: `${opponent} bonspiel` })).games).toHaveLength(1);
  });
});

test("a game of 14 ends keeps its score", async () => {
  const { store } = await transferGame({ ends: Array(14).fill({ scorer: "us", points: 8 }) });

  expect((await sumGames(store, {})).pointsFor).toBe(112);
});

test("an end keeps 30 shots", async () => {
  const shots = Array(30).fill("draw in good");

  const { store } = await transferGame({ ends: [{ scorer: "blank", shots }] });

  expect((await sumGames(store, {})).drawInShots).toBe(30);
});

test("a game edited at the last valid timestamp still transfers", async () => {
  const { store, gameId } = await transferGame({ start: "9999-12-31T23:59:59.999Z" });

  expect((await getGame(store, gameId)).score).toEqual({ us: 2, them: 0 });
});

test("a game in December 9999 counts in its month", async () => {
  const { store } = await transferGame({ start: "9999-12-15T19:00" });

  expect((await getGamesPage(store, {})).resultsByMonth).toEqual({
    "9999-12": { wins: 1, losses: 0, ties: 0 },
  });
});
