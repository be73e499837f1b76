import { openSeasons } from "./support/games";
import { pressButton } from "./support/scoring";
import { expect, test } from "./support/test";

test("a new season takes in the games played within its dates", async ({ page, openScenario }) => {
  await openScenario("singleGame");
  await openSeasons(page);

  await pressButton(page, "New season");
  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: /^2026–27/ })).toContainText("1–0–0");
});

test("a league's row opens its card", async ({ page, openScenario }) => {
  await openScenario("finishedGame");
  await openSeasons(page);

  await pressButton(page, /^Thursday Open/);

  await expect(page.getByRole("button", { name: "League: Thursday Open" })).toBeVisible();
});
