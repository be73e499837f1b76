import type { Page } from "@playwright/test";

import { exportFile, openFreshInstall, pickBackup, saveBackup } from "./support/backupFiles";
import { openCard } from "./support/card";
import { expect, openTab, test } from "./support/test";
import { waitForStableDom } from "./support/waitForStableDom";

async function restoreBackup(page: Page, content: string): Promise<void> {
  await pickBackup(page, content);
  await page.getByRole("button", { name: "Restore backup" }).click();
  await page.getByRole("button", { name: "Done" }).click();
}

/** Returns every text and spoken label of the Card tab. */
async function getCardSnapshot(page: Page): Promise<string> {
  await openCard(page);
  // The trend is drawn once its width is measured.
  await waitForStableDom(page);
  return page.getByTestId("app").ariaSnapshot();
}

test("a backup restored on a fresh install gives the same card", async ({ page, openScenario }) => {
  await openScenario("finishedGame");
  const expectedSnapshot = await getCardSnapshot(page);
  const backup = await saveBackup(page);
  await openFreshInstall(page);

  await restoreBackup(page, backup);

  await expect.poll(() => getCardSnapshot(page)).toBe(expectedSnapshot);
});

test("a second restore has nothing to change", async ({ page, openScenario }) => {
  await openScenario("singleGame");
  const backup = await saveBackup(page);
  await openFreshInstall(page);
  await restoreBackup(page, backup);

  await pickBackup(page, backup);

  await expect(page.getByRole("heading", { name: "Nothing to restore" })).toBeVisible();
});

test("a CSV export picked as a backup is named as one", async ({ page, openScenario }) => {
  await openScenario("singleGame");
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Export for a spreadsheet" }).click();
  const csv = await exportFile(page, /^Games/);
  await page.getByRole("button", { name: "Close" }).click();

  await pickBackup(page, csv);

  await expect(page.getByRole("heading", { name: "This is a spreadsheet export" })).toBeVisible();
});
