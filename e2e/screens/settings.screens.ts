import type { Page } from "@playwright/test";

import { defineScreenStates } from "../support/defineScreenStates";
import { selectDevOption, toggleDevSwitch } from "../support/devPanel";
import { openTab } from "../support/test";

const SCENARIO_STATES = [
  { name: "up-to-date", scenario: "liveGame", status: "Up to date" },
  { name: "no-names", scenario: "noGames", status: "Up to date" },
  { name: "long-text", scenario: "longText", status: "Up to date" },
  { name: "sync-off", scenario: "syncOff", status: "Sync is off" },
  { name: "offline", scenario: "offline", status: "Offline" },
  { name: "no-account", scenario: "noAccount", status: "Not signed in" },
];

const FAILURE_STATES = [
  { name: "unavailable", row: "Cloud state", option: "Failing", status: "iCloud isn’t responding" },
  { name: "refused", row: "Cloud state", option: "Refusing", status: "iCloud denied access" },
  { name: "cloud-full", row: "Cloud state", option: "Full", status: "iCloud is full" },
  {
    name: "data-deleted",
    row: "Cloud state",
    option: "Data deleted",
    status: "Your cloud data was deleted",
  },
  {
    name: "account-changed",
    row: "Cloud account",
    option: "Another account",
    status: "Your cloud account changed",
  },
];

function waitForStatus(page: Page, status: string): Promise<void> {
  return page.getByText(status, { exact: true }).last().waitFor();
}

async function openProfile(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Robin" }).click();
  await page.getByRole("textbox", { name: "Name" }).waitFor();
}

async function saveTeamName(page: Page, teamName: string): Promise<void> {
  await openProfile(page);
  await page.getByRole("textbox", { name: "Team" }).fill(teamName);
  await page.getByRole("button", { name: "Save", exact: true }).click();
}

defineScreenStates("settings", [
  ...SCENARIO_STATES.map(({ name, scenario, status }) => ({
    name,
    scenario,
    async navigate(page: Page) {
      await openTab(page, "Settings");
      await waitForStatus(page, status);
    },
  })),
  ...FAILURE_STATES.map(({ name, row, option, status }) => ({
    name,
    scenario: "liveGame",
    async navigate(page: Page) {
      await selectDevOption(page, row, option);
      await saveTeamName(page, "Northern Five");
      await waitForStatus(page, status);
    },
  })),
  {
    name: "first-sync",
    scenario: "newPhone",
    async navigate(page) {
      await toggleDevSwitch(page, "Slow cloud");
      await page.getByRole("button", { name: "Turn on sync" }).click();
      await openTab(page, "Settings");
      await waitForStatus(page, "Getting your games…");
    },
  },
  { name: "profile", scenario: "liveGame", navigate: openProfile },
  {
    name: "profile-too-long",
    scenario: "liveGame",
    async navigate(page) {
      await saveTeamName(page, "Northern Four ".repeat(6));
      await page.getByRole("alert").waitFor();
    },
  },
  {
    name: "about",
    scenario: "liveGame",
    async navigate(page) {
      await openTab(page, "Settings");
      await page.getByRole("button", { name: "About Shotstone" }).click();
      await page.getByRole("heading", { name: "Rating a shot" }).waitFor();
    },
  },
]);
