import { getPreview, openGameShare } from "../support/share";
import { expect, test } from "../support/test";

test('acceptance 10: Hide opponent shows "Opponent" in the preview instead of the name', async ({
  page,
  openScenario,
}) => {
  await openScenario("finishedGame");
  await openGameShare(page);
  await expect(getPreview(page)).toContainText("Team Lindqvist");

  await page.getByRole("switch", { name: "Hide opponent" }).click();

  await expect(getPreview(page)).toContainText("Opponent");
  await expect(getPreview(page)).not.toContainText("Lindqvist");
});
