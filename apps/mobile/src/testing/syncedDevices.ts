import { createFakeCloud } from "@shotstone/dev/fakeCloudStore";
import { dropNotifications, openTestDevice } from "@shotstone/dev/testing/openTestDevice";
import { HOUR_MS } from "@shotstone/domain";

import { getGame, saveGameCommand } from "../repositories/game/gameRepository";

export const GAME_SETUP = { hammerFirstEnd: "us", plannedEnds: 8, gameFormat: "fours" };

export async function setUpDevices() {
  const cloud = createFakeCloud();
  const watch = await openTestDevice(dropNotifications(cloud.createStore("watch")));
  const phone = await openTestDevice(dropNotifications(cloud.createStore("phone")));
  async function syncDevices() {
    for (const device of [watch, phone, watch]) await device.service.pullChanges();
  }
  return { watch, phone, syncDevices };
}

/** Logs one shot and scores two for us. */
export async function playEnd({ store }, gameId) {
  const { openEnd } = await getGame(store, gameId);
  const shot = { call: "draw", turn: "in", result: "good" };
  const score = { endId: openEnd.id, scorer: "us", points: 2 };
  await saveGameCommand(store, gameId, { type: "logShot", ...shot });
  await saveGameCommand(store, gameId, { type: "scoreEnd", ...score });
}

export function finishGameAfter({ store }, gameId, hourCount) {
  store.clock.advanceTime(hourCount * HOUR_MS);
  return saveGameCommand(store, gameId, { type: "finishGame" });
}
