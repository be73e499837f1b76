import { getGameRows, openSeasons } from "../support/games";
import { pressButton } from "../support/scoring";
import { expect, openTab, test } from "../support/test";

test("acceptance 9: deleting a season keeps its three games, each with no season", async ({
  page,
  openScenario,
}) => {
  await openScenario("threeGames");
  await openSeasons(page);
  await expect(page.getByRole("button", { name: /^2026–27/ })).toContainText("3 games");

  await pressButton(page, "Edit 2026–27");
  await pressButton(page, "Delete season");
  await pressButton(page, "Delete");

  await page.getByRole("button", { name: "New season" }).waitFor();
  await page.getByLabel(/back$/).click();
  await openTab(page, "Games");
  await expect(getGameRows(page)).toHaveCount(3);
  for (const row of await getGameRows(page).all()) {
    await row.click();
    await page.getByRole("button", { name: "Edit details" }).first().click();
    await expect(page.getByRole("button", { name: "Season: No season" })).toBeVisible();
    await pressButton(page, "Cancel");
    await page.getByLabel(/back$/).click();
  }
});
