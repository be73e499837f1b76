import { createFakeClock } from "@shotstone/dev/fakeClock";
import { createFakeCloud } from "@shotstone/dev/fakeCloudStore";
import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { dropNotifications, openTestDevice } from "@shotstone/dev/testing/openTestDevice";
import { HOUR_MS } from "@shotstone/domain";
import { expect, test } from "vitest";

import { createBackup } from "../repositories/backup/backupRepository";
import { getGame, saveGameCommand } from "../repositories/game/gameRepository";
import { restoreBackup } from "../testing/restoreBackup";
import { saveTestGames } from "../testing/saveTestGames";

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

  async function deleteOnOldPhone() {
    clock.advanceTime(HOUR_MS);
    await saveGameCommand(oldPhone.store, gameId, { type: "deleteGame" });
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
  await deleteOnOldPhone();
  await restoreOnNewPhone();

  await newPhone.service.enable();

  expect(await getGame(newPhone.store, gameId)).toMatchObject({
    details: { opponent: "Team Roy" },
  });
});

test("a game restored before the first sync returns to the device that deleted it", async () => {
  const { oldPhone, newPhone, gameId, deleteOnOldPhone, restoreOnNewPhone } = await setUpPhones();
  await deleteOnOldPhone();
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
  await deleteOnOldPhone();

  await newPhone.service.enable();

  expect(await getGame(newPhone.store, gameId)).toBeNull();
});
