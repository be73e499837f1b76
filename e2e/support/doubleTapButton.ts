import type { Page } from "@playwright/test";

const TAP_INTERVAL_MS = 200;
const STEP_MS = 10;
/** `pauseAt` rejects a time that has passed while its request was in transit. */
const PAUSE_OFFSET_MS = 10_000;

/** Taps twice with the page's clock paused, so that machine load cannot lengthen the interval. */
export async function doubleTapButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name }).hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);

  await page.mouse.down();
  await page.mouse.up();
  // Real time passes between steps, so that the SQLite worker can commit the first tap's write.
  for (let elapsedMs = 0; elapsedMs < TAP_INTERVAL_MS; elapsedMs += STEP_MS) {
    await page.clock.runFor(STEP_MS);
    await page.waitForTimeout(STEP_MS);
  }
  await page.mouse.down();
  await page.mouse.up();

  await page.clock.resume();
}
