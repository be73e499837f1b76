import { defineScreenStates } from "../support/defineScreenStates";
import { openSeasons } from "../support/games";
import { pressButton } from "../support/scoring";

const LONG_NAME = "The Wednesday Afternoon Retired Schoolteachers’ and Friends’ Open Stick League";

defineScreenStates("seasons", [
  { name: "list", scenario: "finishedGame", navigate: openSeasons },
  { name: "empty", scenario: "noGames", navigate: openSeasons },
  {
    name: "long-text",
    scenario: "noGames",
    async navigate(page) {
      await openSeasons(page);
      await pressButton(page, "New league");
      await page.getByRole("textbox", { name: "Name" }).fill(LONG_NAME);
      await pressButton(page, "Save");
      await page.getByRole("button", { name: `Edit ${LONG_NAME}` }).waitFor();
    },
  },
  {
    name: "new-season",
    scenario: "noGames",
    async navigate(page) {
      await openSeasons(page);
      await pressButton(page, "New season");
      await page.getByRole("textbox", { name: "Name" }).waitFor();
    },
  },
  {
    name: "invalid-season",
    scenario: "noGames",
    async navigate(page) {
      await openSeasons(page);
      await pressButton(page, "New season");
      await page.getByRole("textbox", { name: "Name" }).clear();
      await pressButton(page, /^End date: /);
      await page.getByLabel("End date", { exact: true }).fill("2020-03-31");
      await page.getByText("The end can’t be before the start.").waitFor();
    },
  },
  {
    name: "edit-league",
    scenario: "finishedGame",
    async navigate(page) {
      await openSeasons(page);
      await pressButton(page, "Edit Thursday Open");
      await page.getByRole("button", { name: "Delete league" }).waitFor();
    },
  },
  {
    name: "delete",
    scenario: "finishedGame",
    async navigate(page) {
      await openSeasons(page);
      await page
        .getByRole("button", { name: /^Edit \d{4}/ })
        .first()
        .click();
      await pressButton(page, "Delete season");
      await page.getByText(/kept/).waitFor();
    },
  },
]);
