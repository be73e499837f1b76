import type { Page } from "@playwright/test";

import { findAccessibilityViolations } from "./findAccessibilityViolations";
import { saveScreenshots } from "./saveScreenshots";
import { setColorScheme } from "./setColorScheme";
import { expect, test } from "./test";

type ScreenState = {
  name: string;
  scenario: string;
  /** Navigates from the scenario's first screen to this state, and waits until it is displayed. */
  navigate: (page: Page) => Promise<unknown>;
};

/** Registers an accessibility test and a screenshot run for each state of `feature`. */
export function defineScreenStates(feature: string, states: ScreenState[]): void {
  for (const { name, scenario, navigate } of states) {
    const stateName = `${feature}-${name}`;

    test.describe(stateName, () => {
      test.beforeEach(async ({ page, openScenario }) => {
        await openScenario(scenario);
        await navigate(page);
      });

      test("has no serious axe finding in either theme", { tag: "@accessibility" }, async ({
        page,
      }) => {
        for (const colorScheme of ["light", "dark"] as const) {
          await setColorScheme(page, colorScheme);
          expect(await findAccessibilityViolations(page), colorScheme).toEqual([]);
        }
      });

      test("is captured", { tag: "@screenshots" }, ({ page }) => saveScreenshots(page, stateName));
    });
  }
}
