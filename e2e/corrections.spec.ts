import { enterEndScore, pressButton } from "./support/scoring";
import { expect, openTab, test } from "./support/test";

function goBack(page) {
  return page.getByLabel(/back$/i).filter({ visible: true }).click();
}

test("a corrected end turns a win into a loss, on the card too", async ({ page, openScenario }) => {
  await openScenario("singleGame");
  await pressButton(page, "Full recap");
  await pressButton(page, "Edit score");

  await pressButton(page, "Change the score of end 8");
  await enterEndScore(page, "Them 2");

  await goBack(page);
  await expect(page.getByRole("img", { name: "Total: Us 5, Them 6" })).toBeVisible();
  await goBack(page);
  await openTab(page, "Card");
  await expect(page.getByText("0–1–0").first()).toBeVisible();
});

test("a past game is filed under its date with its score", async ({ page, openScenario }) => {
  await openScenario("singleGame");
  await openTab(page, "Games");
  await pressButton(page, "Add a past game");
  await pressButton(page, /^Date/);
  await page.getByRole("textbox", { name: "Date" }).fill("2025-11-15");
  for (const key of ["Us: 3 points", "Blank end", "Them: 1 point"]) await pressButton(page, key);

  await pressButton(page, "Save");

  await page.getByRole("heading", { name: "Recap" }).waitFor();
  await goBack(page);
  await expect(page.getByRole("button", { name: /Win 3–1, Sat, Nov 15/ })).toBeVisible();
});
