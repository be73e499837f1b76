import type { Locator, Page } from "@playwright/test";

import { pressButton } from "./scoring";

/** Wide enough for the dev panel to open beside a phone-sized app. */
export const SIDE_BY_SIDE_VIEWPORT = { width: 790, height: 844 };

/** Opens the dev panel and returns the simulated watch. */
export async function openWatch(page: Page): Promise<Locator> {
  await pressButton(page, "Open dev panel");
  return page.getByRole("region", { name: "Watch" });
}

export async function startWatchGame(watch: Locator, hammer: "Us" | "Them"): Promise<void> {
  await pressButton(watch, "Start Game");
  await pressButton(watch, new RegExp(`^${hammer}, .* hammer`));
}

export async function finishWatchGame(watch: Locator): Promise<void> {
  await pressButton(watch, "Finish game");
  await watch.getByRole("heading", { name: /^Finish as/ }).waitFor();
  await pressButton(watch, "Finish game");
}

export async function openWatchMenuItem(watch: Locator, name: string): Promise<void> {
  await pressButton(watch, "More");
  await pressButton(watch, name);
}
