import path from "node:path";

import type { Page, ViewportSize } from "@playwright/test";

import { setColorScheme } from "./setColorScheme";
import { waitForStableDom } from "./waitForStableDom";

const OUTPUT_DIRECTORY = path.join(__dirname, "../screenshots");
const MAX_FULL_HEIGHT = 3200;

const VIEWPORTS = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};
const TABLET_PORTRAIT_VIEWPORT = { width: 768, height: 1024 };

async function saveScreenshot(page: Page, fileName: string, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await waitForStableDom(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
    style: '[data-testid="dev-panel-button"] { display: none !important; }',
  });
}

/** Saves the screen in a viewport that is tall enough for its scrolling content. */
async function saveFullScreenshot(
  page: Page,
  fileName: string,
  viewport: ViewportSize,
): Promise<void> {
  await page.setViewportSize(viewport);
  await waitForStableDom(page);
  const overflowHeights = await page.evaluate(() =>
    Array.from(document.querySelectorAll("div"))
      .filter((element) => getComputedStyle(element).overflowY === "auto")
      .map((element) => element.scrollHeight - element.clientHeight),
  );
  const height = Math.min(viewport.height + Math.max(0, ...overflowHeights), MAX_FULL_HEIGHT);
  await saveScreenshot(page, fileName, { width: viewport.width, height });
}

async function setSystemLocale(page: Page, locale: string): Promise<void> {
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, "languages", { value: [languageTag] });
    window.dispatchEvent(new Event("languagechange"));
  }, locale);
}

/** Saves the current screen in each size, theme and language as `<name>.<variant>.png`. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await setColorScheme(page, colorScheme);
    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await saveScreenshot(page, `${name}.${viewportName}-${colorScheme}`, viewport);
    }
  }
  await saveScreenshot(page, `${name}.tablet-portrait`, TABLET_PORTRAIT_VIEWPORT);
  await saveFullScreenshot(page, `${name}.390-full`, VIEWPORTS[390]);
  await setSystemLocale(page, "fr-CA");
  await saveFullScreenshot(page, `${name}.320-french`, VIEWPORTS[320]);
}
