import type { Page } from "@playwright/test";

import { defineScreenStates } from "../support/defineScreenStates";
import { pressButton } from "../support/scoring";
import { openTab } from "../support/test";

async function pressInEditor(page: Page, ...buttonNames: string[]): Promise<void> {
  for (const name of ["Full recap", "Edit score", ...buttonNames]) await pressButton(page, name);
}

async function pressInPastGame(page: Page, ...buttonNames: string[]): Promise<void> {
  await openTab(page, "Games");
  for (const name of ["Add a past game", ...buttonNames]) await pressButton(page, name);
}

const NAVIGATIONS: Record<string, (page: Page) => Promise<void>> = {
  editor: (page) => pressInEditor(page),
  "change-end": (page) => pressInEditor(page, "Change the score of end 2"),
  "change-shot": (page) => pressInEditor(page, "Good Hit · In-turn"),
  "add-shot": (page) => pressInEditor(page, "Add a shot to end 1"),
  "delete-end": (page) => pressInEditor(page, "Delete end 1"),
  "delete-only-end": (page) =>
    pressInPastGame(page, "Us: 2 points", "Save", "Edit score", "Delete end 1"),
  "past-game": (page) =>
    pressInPastGame(page, "Us: 2 points", "Us: 1 point", "Blank end", "Them: 3 points"),
  "past-game-error": (page) => pressInPastGame(page, "Save"),
};

defineScreenStates("corrections", [
  ...Object.entries(NAVIGATIONS).map(([name, navigate]) => ({
    name,
    scenario: "singleGame",
    navigate,
  })),
  { name: "long-text", scenario: "longText", navigate: (page) => pressInEditor(page) },
]);
