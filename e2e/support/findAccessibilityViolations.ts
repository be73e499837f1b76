import type { Page } from "@playwright/test";
import axe from "axe-core";

import { waitForStableDom } from "./waitForStableDom";

/** Returns one line for each element with a serious or critical axe finding. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await waitForStableDom(page);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );

  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
