import type { Page } from "@playwright/test";

import { openCard, selectCardFilter } from "../support/card";
import { defineScreenStates } from "../support/defineScreenStates";
import { openTab } from "../support/test";

function openFilteredCard(filterName: string, optionName: string) {
  return async (page: Page) => {
    await openCard(page);
    await selectCardFilter(page, filterName, optionName);
  };
}

defineScreenStates("card", [
  { name: "season", scenario: "finishedGame", navigate: openCard },
  { name: "doubles", scenario: "offline", navigate: openFilteredCard("Format", "Doubles") },
  { name: "one-game", scenario: "singleGame", navigate: openCard },
  { name: "long-text", scenario: "longText", navigate: openCard },
  {
    name: "2000-games",
    scenario: "largeDataset",
    navigate: openFilteredCard("Season", "All seasons"),
  },
  {
    name: "no-games",
    scenario: "noGames",
    async navigate(page) {
      await openTab(page, "Card");
      await page.getByText("Your card starts with your first game.").waitFor();
    },
  },
]);
