import { pressButton } from "./support/scoring";
import { expect, openTab, test } from "./support/test";
import { waitForStableDom } from "./support/waitForStableDom";

/** Moves 2 points per event, which is too slow to dismiss by velocity. */
async function dragSheetDown(page, distance) {
  await waitForStableDom(page);
  const heading = page.getByRole("dialog").getByRole("heading");
  await heading.hover();
  const { x, y, width, height } = await heading.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: distance / 2 });
  await page.mouse.up();
  await waitForStableDom(page);
}

test.describe("a sheet of options", () => {
  test.beforeEach(async ({ page, openScenario }) => {
    await openScenario("twoGames");
    await openTab(page, "Games");
    await pressButton(page, /^Result: /);
  });

  test("closes after a long drag", async ({ page }) => {
    await dragSheetDown(page, 120);

    await expect(page.getByRole("dialog")).toBeHidden();
  });

  test("returns to its position after a short drag", async ({ page }) => {
    await dragSheetDown(page, 60);

    await expect(page.getByRole("radio", { name: "Ties" })).toBeInViewport({ ratio: 1 });
  });

  test("passes no second tap to the tab bar under it", async ({ page }) => {
    await page.getByRole("radio", { name: "Ties" }).dblclick({ position: { x: 30, y: 30 } });

    await expect(page.getByRole("button", { name: "Result: Ties" })).toBeVisible();
  });
});

test("dragging down an edited sheet asks before discarding", async ({ page, openScenario }) => {
  await openScenario("finishedGame");
  await pressButton(page, "Edit details");
  await pressButton(page, "New league");
  await page.getByRole("textbox", { name: "Name" }).fill("Friday Social");

  await dragSheetDown(page, 120);

  await expect(page.getByRole("button", { name: "Keep editing" })).toBeInViewport({ ratio: 1 });
});
