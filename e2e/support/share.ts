import type { Download, Locator, Page } from "@playwright/test";

import { openCard } from "./card";

const CAPTURE_TIMEOUT_MS = 90_000;

export function getPreview(page: Page): Locator {
  return page.getByRole("img", { name: /^Preview:/ });
}

/** Opens the composer for the finished game on Tonight. */
export async function openGameShare(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Full recap" }).click();
  await page.getByRole("button", { name: "Share", exact: true }).click();
  await getPreview(page).waitFor();
}

export async function openCardShare(page: Page): Promise<void> {
  await openCard(page);
  await page.getByRole("button", { name: "Share your card" }).click();
  await getPreview(page).waitFor();
}

/** Presses Share. The preview's share sheet downloads the file. */
export async function downloadSharedImage(page: Page): Promise<Download> {
  const downloadPromise = page.waitForEvent("download", { timeout: CAPTURE_TIMEOUT_MS });
  await page.getByRole("button", { name: "Share", exact: true }).click();
  return downloadPromise;
}
