import { getGameRows, searchGames, selectOption, swipeRowLeft } from "./support/games";
import { pressButton } from "./support/scoring";
import { expect, openTab, test } from "./support/test";

test("a swipe deletes a game after a confirmation", async ({ page, openScenario }) => {
  await openScenario("twoGames");
  await openTab(page, "Games");

  await swipeRowLeft(getGameRows(page).filter({ hasText: "Granite Girls" }));
  await pressButton(page, "Delete");

  await expect(getGameRows(page)).toHaveText([/Team Okafor/]);
});

test("a row opens its recap after a cancelled delete", async ({ page, openScenario }) => {
  await openScenario("twoGames");
  await openTab(page, "Games");
  const row = getGameRows(page).filter({ hasText: "Granite Girls" });
  await swipeRowLeft(row);
  await pressButton(page, "Cancel");

  await row.click();

  await expect(page.getByText("spiel final")).toBeVisible();
});

test("one tap clears the search and every filter", async ({ page, openScenario }) => {
  await openScenario("twoGames");
  await openTab(page, "Games");
  await searchGames(page, "cold");
  await selectOption(page, "Result", "Losses");
  await page.getByText("No games match").waitFor();

  await pressButton(page, "Clear filters");

  await expect(getGameRows(page)).toHaveCount(2);
});

test.describe("on a tablet", () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test.beforeEach(async ({ page, openScenario }) => {
    await openScenario("twoGames");
    await openTab(page, "Games");
    await getGameRows(page).filter({ hasText: "Team Okafor" }).click();
  });

  test("a row shows its recap beside the list", async ({ page }) => {
    await expect(page.getByText("cold ice")).toBeVisible();
    await expect(getGameRows(page)).toHaveCount(2);
  });

  test("deleting the shown game shows the newest one", async ({ page }) => {
    await page.getByText("cold ice").waitFor();

    await pressButton(page, "Delete game");
    await pressButton(page, "Delete");

    await expect(page.getByText("spiel final")).toBeVisible();
  });
});
