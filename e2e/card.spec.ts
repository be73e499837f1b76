import { openCard } from "./support/card";
import { openSeasons, selectOption } from "./support/games";
import { pressButton } from "./support/scoring";
import { expect, test } from "./support/test";

test("choosing a league changes the record", async ({ page, openScenario }) => {
  await openScenario("finishedGame");
  await openCard(page);
  const record = page.getByRole("img", { name: /^Record:/ });
  await expect(record).toContainText("25 games");

  await selectOption(page, "League", "Sunday Doubles");

  await expect(record).toContainText("6 games");
});

test("a league's row replaces the card's earlier season", async ({ page, openScenario }) => {
  await openScenario("finishedGame");
  await openCard(page);
  await selectOption(page, "Season", "2025–26");
  await openSeasons(page);

  await pressButton(page, /^Thursday Open/);

  await expect(page.getByRole("button", { name: "Season: All seasons" })).toBeVisible();
});
