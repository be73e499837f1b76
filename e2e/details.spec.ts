import { getGameRows, openGameDetails } from "./support/games";
import { pressButton } from "./support/scoring";
import { expect, test } from "./support/test";

test("a saved opponent appears in the Games list", async ({ page, openScenario }) => {
  await openScenario("singleGame");
  await openGameDetails(page);

  await page.getByRole("textbox", { name: "Opponent" }).fill("Équipe Côté 🥌");
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByLabel(/back$/).click();
  await expect(getGameRows(page)).toHaveText([/Équipe Côté 🥌/]);
});

test("a double tap on Create league creates one league", async ({ page, openScenario }) => {
  await openScenario("singleGame");
  await openGameDetails(page);
  await pressButton(page, "New league");
  await page.getByRole("textbox", { name: "Name" }).fill("Tuesday Mixed");

  await page.getByRole("button", { name: "Create league" }).dblclick();

  await pressButton(page, "League: Tuesday Mixed");
  await expect(page.getByRole("radio")).toHaveText(["No league", "Tuesday Mixed"]);
});
