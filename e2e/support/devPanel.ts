import type { Page } from "@playwright/test";

async function runInDevPanel(page: Page, action: () => Promise<void>): Promise<void> {
  await page.getByRole("button", { name: "Open dev panel" }).click();
  await action();
  await page
    .getByLabel("Dev panel", { exact: true })
    .getByRole("button", { name: "Close" })
    .click();
}

/** Opens the dev panel, toggles the switch `name` and closes the panel. */
export function toggleDevSwitch(page: Page, name: string): Promise<void> {
  return runInDevPanel(page, () => page.getByRole("switch", { name }).click());
}

/** Opens the dev panel, selects `optionName` in the row `rowName` and closes the panel. */
export function selectDevOption(page: Page, rowName: string, optionName: string): Promise<void> {
  return runInDevPanel(page, async () => {
    await page.getByRole("button", { name: rowName }).click();
    await page.getByRole("radio", { name: optionName }).click();
  });
}

export function setDatabaseState(
  page: Page,
  state: "Working" | "Blocked" | "Failing",
): Promise<void> {
  return selectDevOption(page, "Database state", state);
}

export function deleteLatestGameRemotely(page: Page): Promise<void> {
  return runInDevPanel(page, () =>
    page.getByRole("button", { name: "Delete the latest game elsewhere" }).click(),
  );
}
