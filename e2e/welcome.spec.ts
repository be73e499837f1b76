import { expect, openTab, test } from "./support/test";

test.beforeEach(({ openScenario }) => openScenario("firstLaunch"));

test("Turn on sync enables sync", async ({ page }) => {
  await page.getByRole("button", { name: "Turn on sync" }).click();

  await openTab(page, "Settings");
  await expect(page.getByRole("switch", { name: "Cloud sync" })).toBeChecked();
  await expect(page.getByText("Up to date")).toBeVisible();
});

test("Not now leaves sync off", async ({ page }) => {
  await page.getByRole("button", { name: "Not now" }).click();

  await openTab(page, "Settings");
  await expect(page.getByRole("switch", { name: "Cloud sync" })).not.toBeChecked();
});

test("the welcome screen does not return after a restart", async ({ page }) => {
  await page.getByRole("button", { name: "Not now" }).click();
  await page.getByRole("tab", { name: "Tonight" }).waitFor();

  await page.reload();

  await expect(page.getByRole("tab", { name: "Tonight" })).toBeVisible();
});
