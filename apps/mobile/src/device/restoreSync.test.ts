import { createFakeClock } from "@shotstone/dev/fakeClock";
import { createFakeCloud } from "@shotstone/dev/fakeCloudStore";
import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { dropNotifications, openTestDevice } from "@shotstone/dev/testing/openTestDevice";
import { HOUR_MS } from "@shotstone/domain";
import { expect, test } from "vitest";

import { createBackup } from "../repositories/backup/backupRepository";
import { getGame, saveGameCommand, savePastGame } from "../repositories/game/gameRepository";
import { restoreBackup } from "../testing/restoreBackup";
import { PAST_GAME, saveTestGames } from "../testing/saveTestGames";

/** The old phone has one game and a backup of it. The new phone is empty, with sync off. */
async function setUpPhones() {
  const cloud = createFakeCloud();
  const clock = createFakeClock();
  const oldPhone = await openTestDevice(dropNotifications(cloud.createStore("oldPhone")), {
    store: await openMemoryStore(clock),
  });
  const newPhone = await openTestDevice(dropNotifications(cloud.createStore("newPhone")), {
    store: await openMemoryStore(clock),
    savedState: { enabled: false },
  });
  const [gameId] = await saveTestGames(oldPhone.store, [{ details: { opponent: "Team Roy" } }]);
  const backup = await createBackup(oldPhone.store);

  async function deleteOnOldPhone(id) {
    clock.advanceTime(HOUR_MS);
    await saveGameCommand(oldPhone.store, id, { type: "deleteGame" });
    await oldPhone.service.pushChanges();
  }
  async function restoreOnNewPhone() {
    clock.advanceTime(HOUR_MS);
    await restoreBackup(newPhone.store, backup);
  }
  return { oldPhone, newPhone, gameId, deleteOnOldPhone, restoreOnNewPhone };
}

test("a game restored before the first sync survives its earlier deletion", async () => {
  const { newPhone, gameId, deleteOnOldPhone, restoreOnNewPhone } = await setUpPhones();
  await deleteOnOldPhone(gameId);
  await restoreOnNewPhone();

  await newPhone.service.enable();

  expect(await getGame(newPhone.store, gameId)).toMatchObject({
    details: { opponent: "Team Roy" },
  });
});

test("a game restored before the first sync returns to the device that deleted it", async () => {
  const { oldPhone, newPhone, gameId, deleteOnOldPhone, restoreOnNewPhone } = await setUpPhones();
  await deleteOnOldPhone(gameId);
  await restoreOnNewPhone();
  await newPhone.service.enable();

  await oldPhone.service.pullChanges();

  expect(await getGame(oldPhone.store, gameId)).toMatchObject({
    details: { opponent: "Team Roy" },
  });
});

test("a deletion that follows the restore wins", async () => {
  const { newPhone, gameId, deleteOnOldPhone, restoreOnNewPhone } = await setUpPhones();
  await restoreOnNewPhone();
  await deleteOnOldPhone(gameId);

  await newPhone.service.enable();

  expect(await getGame(newPhone.store, gameId)).toBeNull();
});

test("a restore does not revert the deletion of a game that is not in the backup", async () => {
  const { oldPhone, newPhone, deleteOnOldPhone, restoreOnNewPhone } = await setUpPhones();
  const otherGameId = await savePastGame(oldPhone.store, PAST_GAME);
  await oldPhone.service.pushChanges();
  await newPhone.service.enable();
  newPhone.service.disable();
  await saveGameCommand(newPhone.store, otherGameId, { type: "updateGameSetup", plannedEnds: 6 });
  await deleteOnOldPhone(otherGameId);
  await restoreOnNewPhone();

  await newPhone.service.enable();

  expect(await getGame(newPhone.store, otherGameId)).toBeNull();
});

test("after an empty pull, a deletion wins even from a device whose clock is behind", async () => {
  const { oldPhone, newPhone, gameId, deleteOnOldPhone, restoreOnNewPhone } = await setUpPhones();
  await oldPhone.service.pushChanges();
  await newPhone.service.enable();
  await restoreOnNewPhone();
  await newPhone.service.pullChanges();
  oldPhone.store.clock.advanceTime(-24 * HOUR_MS);
  await deleteOnOldPhone(gameId);

  await newPhone.service.pullChanges();

  expect(await getGame(newPhone.store, gameId)).toBeNull();
});
