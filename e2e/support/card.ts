import type { Page } from "@playwright/test";

import { openTab } from "./test";

export async function openCard(page: Page): Promise<void> {
  await openTab(page, "Card");
  await page.getByRole("heading", { name: "Last five" }).waitFor();
}

export async function selectCardFilter(
  page: Page,
  filterName: string,
  optionName: string,
): Promise<void> {
  await page.getByRole("button", { name: `${filterName}:` }).click();
  await page.getByRole("radio", { name: optionName, exact: true }).click();
  await page.getByRole("button", { name: `${filterName}: ${optionName}` }).waitFor();
}
