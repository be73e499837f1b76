import type { Page } from "@playwright/test";

import { openTab } from "./test";

export async function openCard(page: Page): Promise<void> {
  await openTab(page, "Card");
  await page.getByRole("heading", { name: "Last five" }).waitFor();
}
