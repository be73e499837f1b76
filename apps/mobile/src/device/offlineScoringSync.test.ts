import { HOUR_MS, MINUTE_MS } from "@shotstone/domain";
import { expect, test } from "vitest";

import { getGame, saveGameCommand, saveStartedGame } from "../repositories/game/gameRepository";
import { finishGameAfter, GAME_SETUP, playEnd, setUpDevices } from "../testing/syncedDevices";

const ADD_END = { type: "addEnd", scorer: "us", points: 2 };

/** The follower has seen one end of the game. The scorer has since played a second, offline. */
async function playSecondEndOffline() {
  const { watch: scorer, phone: follower, syncDevices } = await setUpDevices();
  const gameId = await saveStartedGame(scorer.store, GAME_SETUP);
  scorer.store.clock.advanceTime(15 * MINUTE_MS);
  follower.store.clock.advanceTime(15 * MINUTE_MS);
  await playEnd(scorer, gameId);
  await syncDevices();
  await playEnd(scorer, gameId);
  return { scorer, follower, gameId, syncDevices };
}

test("an end added by hand merges with the same end from the scorer", async () => {
  const { scorer, follower, gameId, syncDevices } = await playSecondEndOffline();
  await finishGameAfter(scorer, gameId, 1);
  await finishGameAfter(follower, gameId, 2);
  await saveGameCommand(follower.store, gameId, ADD_END);

  await syncDevices();

  expect((await getGame(follower.store, gameId)).score).toEqual({ us: 4, them: 0 });
});

test("a game in play stays live on every device after the follower finishes it", async () => {
  const { follower, gameId, syncDevices } = await playSecondEndOffline();
  await finishGameAfter(follower, gameId, 2);
  await follower.service.pushChanges();

  await syncDevices();

  expect((await getGame(follower.store, gameId)).status).toBe("live");
});

test("a game in play stays on the scorer after the follower deletes it", async () => {
  const { scorer, follower, gameId, syncDevices } = await playSecondEndOffline();
  await saveGameCommand(follower.store, gameId, { type: "deleteGame" });

  await syncDevices();

  expect((await getGame(scorer.store, gameId)).score).toEqual({ us: 4, them: 0 });
});

test("an idle game with unsent ends stays on the scorer after the follower deletes it", async () => {
  const { scorer, follower, gameId } = await playSecondEndOffline();
  await saveGameCommand(follower.store, gameId, { type: "deleteGame" });
  await follower.service.pushChanges();
  scorer.store.clock.advanceTime(2 * HOUR_MS);

  await scorer.service.pullChanges();

  expect((await getGame(scorer.store, gameId)).score).toEqual({ us: 4, them: 0 });
});

test("an idle game that the follower finishes becomes final on the scorer", async () => {
  const { scorer, follower, gameId, syncDevices } = await playSecondEndOffline();
  await finishGameAfter(follower, gameId, 2);
  scorer.store.clock.advanceTime(2 * HOUR_MS);

  await syncDevices();

  expect((await getGame(scorer.store, gameId)).status).toBe("final");
});

test("a game in play keeps its opponent after the follower deletes it", async () => {
  const { scorer, follower, gameId, syncDevices } = await playSecondEndOffline();
  const details = { opponent: "Team Roy" };
  await saveGameCommand(scorer.store, gameId, { type: "saveGameDetails", details });
  for (const { store } of [scorer, follower]) store.clock.advanceTime(MINUTE_MS);
  await saveGameCommand(follower.store, gameId, { type: "deleteGame" });
  scorer.store.clock.advanceTime(MINUTE_MS);

  await syncDevices();

  expect((await getGame(scorer.store, gameId)).details.opponent).toBe("Team Roy");
});

test("a game finished offline survives a finish and a delete on the follower", async () => {
  const { scorer, follower, gameId, syncDevices } = await playSecondEndOffline();
  await finishGameAfter(scorer, gameId, 0.5);
  await finishGameAfter(follower, gameId, 2);
  await saveGameCommand(follower.store, gameId, { type: "deleteGame" });

  await syncDevices();

  expect((await getGame(follower.store, gameId)).score).toEqual({ us: 4, them: 0 });
});

test("deleting an end that was added by hand keeps the same end from the scorer", async () => {
  const { scorer, follower, gameId, syncDevices } = await playSecondEndOffline();
  await finishGameAfter(scorer, gameId, 1);
  await finishGameAfter(follower, gameId, 2);
  const [addedEnd] = await saveGameCommand(follower.store, gameId, ADD_END);
  await saveGameCommand(follower.store, gameId, { type: "deleteEnd", endId: addedEnd.id });

  await syncDevices();

  expect((await getGame(follower.store, gameId)).score).toEqual({ us: 4, them: 0 });
});
