import { createSampleHistory } from "@shotstone/dev/sampleData/createSampleHistory";
import { formatBackup, serializeBackupRecords } from "@shotstone/domain";
import { TEST_START_TIME } from "@shotstone/domain/testing/createTestContext";
import { screen } from "@testing-library/react-native";

import { countStoredGames } from "../../repositories/backup/storedGameRepository";
import { createPickedFile } from "../../testing/createPickedFile";
import { pressButton } from "../../testing/pressButton";
import { renderSettings } from "../../testing/renderSettings";

const RECORDS = createSampleHistory({ now: TEST_START_TIME, gameCount: 2 });
const BACKUP = formatBackup(serializeBackupRecords(RECORDS), "2027-01-08T01:00:00.000Z");

/** Returns the app's database. */
async function chooseFile(file) {
  const { phone } = await renderSettings("noGames", { filePicker: { pickFile: async () => file } });
  await pressButton("Restore from a backup");
  await pressButton("Choose a backup");
  return phone.openDatabase();
}

test("a backup is previewed before anything is stored", async () => {
  const database = await chooseFile(createPickedFile(BACKUP));

  await screen.findByText("2 new games");

  expect(await countStoredGames(database)).toBe(0);
});

test("Restore backup stores the games", async () => {
  const database = await chooseFile(createPickedFile(BACKUP));

  await pressButton("Restore backup");
  await screen.findByText("Backup restored");

  expect(await countStoredGames(database)).toBe(2);
});

test("a failed write says that nothing changed", async () => {
  const database = await chooseFile(createPickedFile(BACKUP));
  await database.queryRows("PRAGMA query_only = true");

  await pressButton("Restore backup");

  expect(await screen.findByText(/The restore didn’t finish/)).toBeOnTheScreen();
});

test("cancelling the picker shows no error", async () => {
  await chooseFile(null);

  await screen.findByRole("button", { name: /^Choose/, busy: false });

  expect(screen.getByText("Bring your games back")).toBeOnTheScreen();
});

test.each([
  ["This backup is cut short", createPickedFile(BACKUP.slice(0, 500))],
  ["In record 1, “id” is missing", createPickedFile(BACKUP.replace('"id"', '"key"'))],
  ["This file is too large", { byteCount: 250_000_000 }],
  ["This file couldn’t be read", { readText: () => Promise.reject(new Error("No permission")) }],
])("a rejected file shows %j", async (expectedText, file) => {
  await chooseFile(file);

  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
});
