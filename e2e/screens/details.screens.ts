import { defineScreenStates } from "../support/defineScreenStates";
import { openGameDetails } from "../support/games";
import { pressButton } from "../support/scoring";

defineScreenStates("details", [
  { name: "empty", scenario: "singleGame", navigate: openGameDetails },
  {
    name: "suggestions",
    scenario: "finishedGame",
    async navigate(page) {
      await openGameDetails(page);
      await page.getByRole("textbox", { name: "Event" }).clear();
      await page.getByRole("textbox", { name: "Opponent" }).fill("Te");
      await page.getByRole("button", { name: "Use Team Okafor" }).waitFor();
    },
  },
  {
    name: "long-text",
    scenario: "longText",
    async navigate(page) {
      await openGameDetails(page);
      await page.getByRole("textbox", { name: "Event" }).pressSequentially("Finals of ");
      await page.getByText("Shorten this to 80 characters or fewer.").waitFor();
    },
  },
  {
    name: "new-season",
    scenario: "singleGame",
    async navigate(page) {
      await openGameDetails(page);
      await pressButton(page, "New season");
      await page.getByRole("button", { name: "Create season" }).waitFor();
    },
  },
  {
    name: "new-league",
    scenario: "threeGames",
    async navigate(page) {
      await openGameDetails(page);
      await pressButton(page, "New league");
      await page.getByRole("button", { name: "Create league" }).waitFor();
    },
  },
]);
