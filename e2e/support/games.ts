import type { Locator, Page } from "@playwright/test";

import { pressButton } from "./scoring";
import { openTab } from "./test";

export function getGameRows(page: Page): Locator {
  return page.getByTestId("game-list").getByRole("button", { name: /, (Win|Loss|Tie) \d+–\d+/ });
}

export function searchGames(page: Page, text: string): Promise<void> {
  return page.getByRole("searchbox", { name: "Search games" }).fill(text);
}

/** Opens the chip or field labelled `label` and chooses `optionName` in its sheet. */
export async function selectOption(page: Page, label: string, optionName: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.getByRole("radio", { name: optionName }).click();
}

export async function swipeRowLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error("row must be visible");

  await mouse.down();
  await mouse.move(box.x + 10, box.y + box.height / 2, { steps: 12 });
  await mouse.up();
}

export async function openGameDetails(page: Page): Promise<void> {
  await openTab(page, "Games");
  await getGameRows(page).first().click();
  await page.getByRole("button", { name: "Edit details" }).first().click();
  await page.getByRole("textbox", { name: "Opponent" }).waitFor();
}

export async function openSeasons(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButton(page, /^Seasons & leagues/);
  await page.getByRole("button", { name: "New season" }).waitFor();
}
