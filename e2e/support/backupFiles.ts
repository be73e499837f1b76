import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { openTab } from "./test";

/** Presses the export button `name` and returns the content of the file that it shares. */
export async function exportFile(page: Page, name: string | RegExp): Promise<string> {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name }).click();
  return readFile(await (await download).path(), "utf8");
}

export async function saveBackup(page: Page): Promise<string> {
  await openTab(page, "Settings");
  return exportFile(page, "Save a backup");
}

/** Discards all data and passes the welcome screen with sync off. */
export async function openFreshInstall(page: Page): Promise<void> {
  await page.goto("/?scenario=firstLaunch");
  await page.getByRole("button", { name: "Not now" }).click();
}

export async function openRestoreScreen(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Restore from a backup" }).click();
}

/** Opens the restore screen and picks a file that holds `content`. */
export async function pickBackup(page: Page, content: string): Promise<void> {
  await openRestoreScreen(page);
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a backup" }).click();
  await (await fileChooser).setFiles({
    name: "shotstone-backup-2027-01-07.json",
    mimeType: "application/json",
    buffer: Buffer.from(content),
  });
}
