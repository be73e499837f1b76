import type { Page } from "@playwright/test";

import { defineScreenStates } from "../support/defineScreenStates";
import { setDatabaseState } from "../support/devPanel";
import { pressButton } from "../support/scoring";
import { openTab } from "../support/test";

type LoadingScreen = {
  feature: string;
  scenario: string;
  /** Waits for the scenario's first screen, which must load before the database stops working. */
  readyText: string;
  openScreen: (page: Page) => Promise<void>;
};

const AFTER_GAME = { scenario: "singleGame", readyText: "Full recap" };

const LOADING_SCREENS: LoadingScreen[] = [
  {
    feature: "tonight",
    scenario: "firstLaunch",
    readyText: "Not now",
    openScreen: (page) => pressButton(page, "Not now"),
  },
  { ...AFTER_GAME, feature: "games", openScreen: (page) => openTab(page, "Games") },
  { ...AFTER_GAME, feature: "card", openScreen: (page) => openTab(page, "Card") },
  { ...AFTER_GAME, feature: "recap", openScreen: (page) => pressButton(page, "Full recap") },
  { ...AFTER_GAME, feature: "details", openScreen: (page) => pressButton(page, "Edit details") },
  {
    ...AFTER_GAME,
    feature: "seasons",
    async openScreen(page) {
      await openTab(page, "Settings");
      await pressButton(page, /^Seasons & leagues/);
    },
  },
];

for (const { feature, scenario, readyText, openScreen } of LOADING_SCREENS) {
  async function openWithDatabase(page: Page, state: "Blocked" | "Failing"): Promise<void> {
    await page.getByText(readyText).waitFor();
    await setDatabaseState(page, state);
    await openScreen(page);
  }

  defineScreenStates(feature, [
    {
      name: "loading",
      scenario,
      async navigate(page) {
        await openWithDatabase(page, "Blocked");
        await page.getByRole("progressbar", { name: "Loading" }).waitFor();
      },
    },
    {
      name: "load-error",
      scenario,
      async navigate(page) {
        await openWithDatabase(page, "Failing");
        await page.getByRole("button", { name: "Retry" }).waitFor();
      },
    },
  ]);
}
