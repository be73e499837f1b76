import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { expect, test } from "vitest";

import { PAST_GAME } from "../../testing/saveTestGames";
import { listLatestGames, sumGames } from "../history/gameSummaryRepository";
import { createSyncRepository } from "../sync/syncRepository";
import { getGame, saveGameCommand, savePastGame, saveStartedGame } from "./gameRepository";

const LOG_SHOT = { type: "logShot", call: "draw", turn: "in", result: "good" };
const FINISH_GAME = { type: "finishGame" };

async function playGame(...commands) {
  const store = await openMemoryStore();
  const gameId = await saveStartedGame(store, {
    hammerFirstEnd: "us",
    plannedEnds: 8,
    gameFormat: "fours",
  });
  const runCommand = (command) => saveGameCommand(store, gameId, command);
  for (const command of commands) await runCommand(command);
  return { store, gameId, runCommand };
}

function failSummaryWrites(store) {
  return store.database.queryRows(
    "CREATE TRIGGER fail BEFORE INSERT ON game_summaries BEGIN SELECT RAISE(ABORT, 'I/O error'); END",
  );
}

test("two taps on Save at the same moment score the end once", async () => {
  const { store, gameId, runCommand } = await playGame();
  const { openEnd } = await getGame(store, gameId);
  const command = { type: "scoreEnd", endId: openEnd.id, scorer: "us", points: 2 };

  await Promise.all([runCommand(command), runCommand(command)]);

  expect((await getGame(store, gameId)).score).toEqual({ us: 2, them: 0 });
});

test("a write that fails at its last step stores nothing", async () => {
  const { store, gameId, runCommand } = await playGame();
  await failSummaryWrites(store);

  await expect(runCommand(LOG_SHOT)).rejects.toThrow("I/O error");

  expect((await getGame(store, gameId)).shots).toEqual([]);
});

test("a write that fails at its last step queues nothing", async () => {
  const { store, runCommand } = await playGame();
  await failSummaryWrites(store);

  await expect(runCommand(LOG_SHOT)).rejects.toThrow("I/O error");

  const entries = await createSyncRepository(store).listQueueEntries(10);
  expect(entries.map((entry) => entry.record.recordType)).toEqual(["end", "game"]);
});

test("a correction to a final game changes the summed record", async () => {
  const { store, runCommand } = await playGame(LOG_SHOT, FINISH_GAME);

  await runCommand({ type: "addEnd", scorer: "them", points: 1 });

  expect(await sumGames(store, {})).toMatchObject({ wins: 0, losses: 1, ties: 0 });
});

test.each([
  ["live", [LOG_SHOT]],
  ["abandoned", [FINISH_GAME]],
  ["deleted", [LOG_SHOT, FINISH_GAME, { type: "deleteGame" }]],
])("a %s game is not among the final games", async (_status, commands) => {
  const { store } = await playGame(...commands);

  expect(await listLatestGames(store, {}, 10)).toEqual([]);
});

test.each(["'); DROP TABLE records; --", '"quoted" \\ 100%', "🥌 فريق", "007"])(
  "the opponent %s is stored unchanged",
  async (opponent) => {
    const { store } = await playGame(LOG_SHOT, FINISH_GAME, {
      type: "saveGameDetails",
      details: { opponent },
    });

    expect(await listLatestGames(store, {}, 10)).toMatchObject([{ opponent }]);
  },
);

test("a stone in a live game is not reported as a change to the history", async () => {
  const { store, runCommand } = await playGame();
  const commits = [];
  store.subscribeToCommits((changes) => commits.push(changes));

  await runCommand(LOG_SHOT);

  expect(commits).toMatchObject([{ hasHistoryChanges: false }]);
});

test("past games of one day are listed in order of entry", async () => {
  const store = await openMemoryStore();

  for (const points of [1, 2, 3, 4, 5]) {
    await savePastGame(store, { ...PAST_GAME, ends: [{ scorer: "us", points }] });
  }

  const games = await listLatestGames(store, {}, 5);
  expect(games.map((game) => game.pointsFor)).toEqual([5, 4, 3, 2, 1]);
});

test("a past game is queued after its ends", async () => {
  const store = await openMemoryStore();

  await savePastGame(store, PAST_GAME);

  const entries = await createSyncRepository(store).listQueueEntries(10);
  expect(entries.map(({ record }) => record.recordType)).toEqual(["end", "game"]);
});
