import type { Page } from "@playwright/test";

import { openCard } from "../support/card";
import { defineScreenStates } from "../support/defineScreenStates";
import { openSeasons, selectOption } from "../support/games";
import { pressButton } from "../support/scoring";
import { openTab } from "../support/test";

function openFilteredCard(filterName: string, optionName: string) {
  return async (page: Page) => {
    await openCard(page);
    await selectOption(page, filterName, optionName);
    await page.getByRole("button", { name: `${filterName}: ${optionName}` }).waitFor();
  };
}

async function openNewLeagueCard(page: Page) {
  await openSeasons(page);
  await pressButton(page, "New league");
  await page
    .getByRole("textbox", { name: "Name" })
    .fill("Friday Night Social and Recreational Mixed League");
  await pressButton(page, "Save");
  await pressButton(page, /^Friday Night/);
  await page.getByText("No games here yet").waitFor();
}

defineScreenStates("card", [
  { name: "season", scenario: "finishedGame", navigate: openCard },
  {
    name: "league-offline",
    scenario: "offline",
    navigate: openFilteredCard("League", "Sunday Doubles"),
  },
  { name: "no-shots", scenario: "scoreOnly", navigate: openCard },
  { name: "no-match", scenario: "threeGames", navigate: openNewLeagueCard },
  { name: "one-game", scenario: "singleGame", navigate: openCard },
  { name: "long-text", scenario: "longText", navigate: openCard },
  {
    name: "no-games",
    scenario: "noGames",
    async navigate(page) {
      await openTab(page, "Card");
      await page.getByText("Your card starts here.").waitFor();
    },
  },
  {
    name: "2000-games",
    scenario: "largeDataset",
    navigate: openFilteredCard("Season", "All seasons"),
  },
]);
