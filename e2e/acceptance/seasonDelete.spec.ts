import { clickButton, getGameRows, openSeasons, setMidSeasonTime } from "../support/games";
import { expect, openTab, test } from "../support/test";

test("acceptance 9: deleting a season keeps its three games, each with no season", async ({
  page,
  openScenario,
}) => {
  await setMidSeasonTime(page);
  await openScenario("threeGames");
  await openSeasons(page);
  await expect(page.getByRole("button", { name: /^2026–27/ })).toContainText("3 games");

  await clickButton(page, "Edit 2026–27");
  await clickButton(page, "Delete season");
  await clickButton(page, "Delete");

  await page.getByRole("button", { name: "New season" }).waitFor();
  await page.getByLabel(/back$/).click();
  await openTab(page, "Games");
  await expect(getGameRows(page)).toHaveCount(3);
  for (const row of await getGameRows(page).all()) {
    await row.click();
    await page.getByRole("button", { name: "Edit details" }).first().click();
    await expect(page.getByRole("button", { name: "Season: No season" })).toBeVisible();
    await clickButton(page, "Cancel");
    await page.getByLabel(/back$/).click();
  }
});
