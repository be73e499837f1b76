import type { Page } from "@playwright/test";

import {
  openFreshInstall,
  openRestoreScreen,
  pickBackup,
  saveBackup,
} from "../support/backupFiles";
import { defineScreenStates } from "../support/defineScreenStates";
import { setDatabaseState } from "../support/devPanel";
import { openTab } from "../support/test";

async function openSpreadsheetOptions(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Export for a spreadsheet" }).click();
  await page.getByRole("button", { name: /^Shots/ }).waitFor();
}

async function pickBackupOnFreshInstall(page: Page): Promise<void> {
  const backup = await saveBackup(page);
  await openFreshInstall(page);
  await pickBackup(page, backup);
}

async function restoreWithDatabase(page: Page, state: "Blocked" | "Failing"): Promise<void> {
  const restoreButton = page.getByRole("button", { name: "Restore backup" });
  await pickBackupOnFreshInstall(page);
  await restoreButton.waitFor();
  await setDatabaseState(page, state);
  await restoreButton.click();
}

defineScreenStates("backup", [
  { name: "spreadsheet", scenario: "liveGame", navigate: openSpreadsheetOptions },
  { name: "spreadsheet-empty", scenario: "noGames", navigate: openSpreadsheetOptions },
  { name: "restore-start", scenario: "noGames", navigate: openRestoreScreen },
  {
    name: "restore-preview",
    scenario: "finishedGame",
    async navigate(page) {
      await pickBackupOnFreshInstall(page);
      await page.getByRole("button", { name: "Restore backup" }).waitFor();
    },
  },
  {
    name: "restore-progress",
    scenario: "singleGame",
    async navigate(page) {
      await restoreWithDatabase(page, "Blocked");
      await page.getByText("Restoring…").waitFor();
    },
  },
  {
    name: "restore-failed",
    scenario: "singleGame",
    async navigate(page) {
      await restoreWithDatabase(page, "Failing");
      await page.getByText("The restore didn’t finish").waitFor();
    },
  },
  {
    name: "restore-done",
    scenario: "finishedGame",
    async navigate(page) {
      await pickBackupOnFreshInstall(page);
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
    scenario: "singleGame",
    async navigate(page) {
      await pickBackup(page, (await saveBackup(page)).replace('"points":2', '"points":9'));
      await page.getByText("This backup has a damaged record").waitFor();
    },
  },
]);
