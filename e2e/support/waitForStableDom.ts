import type { Page } from "@playwright/test";

const STABLE_DURATION_MS = 200;

/** Resolves once the DOM has stopped changing, which is when layout and animations have ended. */
export async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(async (stableDurationMs) => {
    let previousHtml: string;
    do {
      previousHtml = document.body.innerHTML;
      await new Promise((resolve) => requestAnimationFrame(resolve));
      await new Promise((resolve) => setTimeout(resolve, stableDurationMs));
    } while (document.body.innerHTML !== previousHtml);
  }, STABLE_DURATION_MS);
}
