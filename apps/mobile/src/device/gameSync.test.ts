import { HOUR_MS } from "@shotstone/domain";
import { expect, test, vi } from "vitest";

import { getGame, saveGameCommand, saveStartedGame } from "../repositories/game/gameRepository";
import { finishGameAfter, GAME_SETUP, playEnd, setUpDevices } from "../testing/syncedDevices";

function saveOpponent({ store }, gameId, opponent) {
  return saveGameCommand(store, gameId, { type: "saveGameDetails", details: { opponent } });
}

test("a game uploaded a week late arrives", async () => {
  const { watch, phone, syncDevices } = await setUpDevices();
  const gameId = await saveStartedGame(watch.store, GAME_SETUP);
  await playEnd(watch, gameId);
  await finishGameAfter(watch, gameId, 2);
  phone.store.clock.advanceTime(7 * 24 * HOUR_MS);
  await saveStartedGame(phone.store, GAME_SETUP);
  await phone.service.pushChanges();
  await phone.service.pullChanges();

  await syncDevices();

  expect(await getGame(phone.store, gameId)).toMatchObject({
    status: "final",
    score: { us: 2, them: 0 },
    shots: [{ result: "good" }],
  });
});

test("an opponent typed during play survives Finish on the watch", async () => {
  const { watch, phone, syncDevices } = await setUpDevices();
  const gameId = await saveStartedGame(watch.store, GAME_SETUP);
  await playEnd(watch, gameId);
  await syncDevices();
  await saveOpponent(phone, gameId, "Team Roy");

  await finishGameAfter(watch, gameId, 2);
  await syncDevices();

  expect(await getGame(phone.store, gameId)).toMatchObject({
    status: "final",
    details: { opponent: "Team Roy" },
  });
});

test("a game closed from the 12-hour prompt becomes final when its ends arrive", async () => {
  const { watch, phone, syncDevices } = await setUpDevices();
  const gameId = await saveStartedGame(watch.store, GAME_SETUP);
  await syncDevices();
  await playEnd(watch, gameId);
  await finishGameAfter(phone, gameId, 13);
  expect((await getGame(phone.store, gameId)).status).toBe("abandoned");

  await syncDevices();

  expect((await getGame(phone.store, gameId)).status).toBe("final");
});

test("a game deleted during play and finished on the watch comes back whole", async () => {
  const { watch, phone, syncDevices } = await setUpDevices();
  const gameId = await saveStartedGame(watch.store, GAME_SETUP);
  await playEnd(watch, gameId);
  await syncDevices();
  await saveGameCommand(phone.store, gameId, { type: "deleteGame" });
  await playEnd(watch, gameId);

  await finishGameAfter(watch, gameId, 2);
  await syncDevices();

  expect((await getGame(phone.store, gameId)).score).toEqual({ us: 4, them: 0 });
});

test("deleting a stale live copy keeps the game that the watch finished offline", async () => {
  const { watch, phone, syncDevices } = await setUpDevices();
  const gameId = await saveStartedGame(watch.store, GAME_SETUP);
  await syncDevices();
  await playEnd(watch, gameId);
  await finishGameAfter(watch, gameId, 2);
  phone.store.clock.advanceTime(13 * HOUR_MS);

  await saveGameCommand(phone.store, gameId, { type: "deleteGame" });
  await syncDevices();

  expect(await getGame(phone.store, gameId)).toMatchObject({ status: "final", score: { us: 2 } });
});

test("a live game deleted on the phone is deleted on the watch", async () => {
  const { watch, phone, syncDevices } = await setUpDevices();
  const gameId = await saveStartedGame(watch.store, GAME_SETUP);
  await syncDevices();

  await saveGameCommand(phone.store, gameId, { type: "deleteGame" });
  await syncDevices();

  expect(await getGame(watch.store, gameId)).toBeNull();
});

test("a game deleted during its own upload is deleted on the other device", async () => {
  const { watch, phone, syncDevices } = await setUpDevices();
  const gameId = await saveStartedGame(phone.store, GAME_SETUP);
  const { putRecord } = phone.cloudStore;
  vi.spyOn(phone.cloudStore, "putRecord").mockImplementationOnce(async (record) => {
    await saveGameCommand(phone.store, gameId, { type: "deleteGame" });
    await putRecord(record);
  });

  await phone.service.pushChanges();
  await syncDevices();

  expect(await watch.listRecords()).toContainEqual(
    expect.objectContaining({ id: gameId, deleted: true }),
  );
});

test("a record dated 2099 stops nothing", async () => {
  const { watch, phone, syncDevices } = await setUpDevices();
  watch.store.clock.setTime(Date.parse("2099-01-01T00:00:00.000Z"));
  await saveStartedGame(watch.store, GAME_SETUP);
  await syncDevices();
  watch.store.clock.setTime(phone.store.clock.getTime());

  const gameId = await saveStartedGame(watch.store, GAME_SETUP);
  await syncDevices();

  expect((await getGame(phone.store, gameId)).startedAt).toBe("2027-01-08T01:00:00.000Z");
});

test("a record dated 2099 can still be edited", async () => {
  const { watch, phone, syncDevices } = await setUpDevices();
  watch.store.clock.setTime(Date.parse("2099-01-01T00:00:00.000Z"));
  const gameId = await saveStartedGame(watch.store, GAME_SETUP);
  await playEnd(watch, gameId);
  await finishGameAfter(watch, gameId, 2);
  await syncDevices();

  await saveGameCommand(phone.store, gameId, { type: "updateGameSetup", plannedEnds: 10 });
  await syncDevices();

  expect((await getGame(watch.store, gameId)).plannedEnds).toBe(10);
});
