import type { Page } from "@playwright/test";
import { createSampleHistory } from "@shotstone/dev/sampleData/createSampleHistory";
import { formatBackup, serializeBackupRecords } from "@shotstone/domain";

import { openRestoreScreen, pickBackup, saveBackup } from "../support/backupFiles";
import { defineScreenStates } from "../support/defineScreenStates";
import { openTab } from "../support/test";

const CREATED_AT = "2027-01-08T01:00:00.000Z";

function createSampleBackup(): string {
  const records = createSampleHistory({ now: Date.parse(CREATED_AT) });
  return formatBackup(serializeBackupRecords(records), CREATED_AT);
}

async function openSpreadsheetOptions(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Export for a spreadsheet" }).click();
  await page.getByRole("button", { name: /^Shots/ }).waitFor();
}

defineScreenStates("backup", [
  { name: "spreadsheet", scenario: "liveGame", navigate: openSpreadsheetOptions },
  { name: "spreadsheet-empty", scenario: "noGames", navigate: openSpreadsheetOptions },
  { name: "restore-start", scenario: "noGames", navigate: openRestoreScreen },
  {
    name: "restore-preview",
    scenario: "noGames",
    async navigate(page) {
      await pickBackup(page, createSampleBackup());
      await page.getByRole("button", { name: "Restore backup" }).waitFor();
    },
  },
  {
    name: "restore-done",
    scenario: "firstLaunch",
    async navigate(page) {
      await page.getByRole("button", { name: "Not now" }).click();
      await pickBackup(page, createSampleBackup());
      await page.getByRole("button", { name: "Restore backup" }).click();
      await page.getByText("Backup restored").waitFor();
    },
  },
  {
    name: "restore-unchanged",
    scenario: "singleGame",
    async navigate(page) {
      await pickBackup(page, await saveBackup(page));
      await page.getByText("Nothing to restore").waitFor();
    },
  },
  {
    name: "restore-damaged",
    scenario: "noGames",
    async navigate(page) {
      await pickBackup(page, createSampleBackup().replace('"points":2', '"points":9'));
      await page.getByText("This backup has a damaged record").waitFor();
    },
  },
]);
