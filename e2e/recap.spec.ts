import { pressButton } from "./support/scoring";
import { expect, test } from "./support/test";

test("the linescore of a ten-end game fits on a 320 pt screen", async ({ page, openScenario }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openScenario("singleGame");
  await pressButton(page, "Full recap");
  await pressButton(page, "Edit score");

  await page.getByRole("radio", { name: "10 ends" }).click();

  await page.getByRole("img", { name: /^End 1:/ }).scrollIntoViewIfNeeded();
  await expect(page.getByRole("img", { name: /^End 10:/ })).toBeInViewport({ ratio: 1 });
});

test("a double tap on Delete game leaves the confirmation open", async ({ page, openScenario }) => {
  await openScenario("singleGame");
  await page.getByRole("button", { name: "Full recap" }).click();

  await page.getByRole("button", { name: "Delete game" }).dblclick();

  await expect(page.getByRole("dialog", { name: "Delete this game?" })).toBeVisible();
});

test("a deleted game stays deleted after a reload", async ({ page, openScenario }) => {
  await openScenario("singleGame");
  await page.getByRole("button", { name: "Full recap" }).click();
  await page.getByRole("button", { name: "Delete game" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await page.getByText("No game in progress.").waitFor();

  await page.reload();

  await expect(page.getByText("No game in progress.")).toBeVisible();
});
