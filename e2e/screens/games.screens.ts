import type { Page } from "@playwright/test";

import { defineScreenStates } from "../support/defineScreenStates";
import { getGameRows, searchGames, selectOption, swipeRowLeft } from "../support/games";
import { pressButton } from "../support/scoring";
import { openTab } from "../support/test";

async function openGames(page: Page): Promise<void> {
  await openTab(page, "Games");
  await getGameRows(page).first().waitFor();
}

defineScreenStates("games", [
  { name: "list", scenario: "finishedGame", navigate: openGames },
  { name: "single-game", scenario: "singleGame", navigate: openGames },
  { name: "offline", scenario: "offline", navigate: openGames },
  {
    name: "empty",
    scenario: "noGames",
    async navigate(page) {
      await openTab(page, "Games");
      await page.getByText("Games you track on your watch appear here.").waitFor();
    },
  },
  {
    name: "filtered",
    scenario: "finishedGame",
    async navigate(page) {
      await openGames(page);
      await searchGames(page, "spiel");
      await selectOption(page, "Result", "Wins");
    },
  },
  {
    name: "no-match",
    scenario: "finishedGame",
    async navigate(page) {
      await openGames(page);
      await searchGames(page, "zamboni");
      await page.getByText("No games match").waitFor();
    },
  },
  {
    name: "long-text",
    scenario: "longText",
    async navigate(page) {
      await openGames(page);
      await selectOption(page, "Club", "The Royal and Ancient");
    },
  },
  {
    name: "team-options",
    scenario: "longText",
    async navigate(page) {
      await openGames(page);
      await pressButton(page, "Team: All teams");
      await page.getByRole("radio", { name: "Northern Four" }).waitFor();
    },
  },
  {
    name: "delete",
    scenario: "finishedGame",
    async navigate(page) {
      await openGames(page);
      await swipeRowLeft(getGameRows(page).first());
      await page.getByText("Delete this game?").waitFor();
    },
  },
]);
