import type { Page } from "@playwright/test";

import { waitForStableDom } from "./waitForStableDom";

export async function setColorScheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  // The preview can miss a media query change that arrives while it is rendering.
  await waitForStableDom(page);
  await page.emulateMedia({ colorScheme });
}
