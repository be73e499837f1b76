import { toggleDevSwitch } from "./support/devPanel";
import { expect, test } from "./support/test";

test("the clocks of a live game run", async ({ page, openScenario }) => {
  await openScenario("liveGame");
  const clocks = page.getByText(/^Game\s[\d:]+ · End\s[\d:]+$/);
  const initialText = await clocks.innerText();

  await expect(clocks).not.toHaveText(initialText);
});

test("the offline banner clears when the connection returns", async ({ page, openScenario }) => {
  await openScenario("offline");
  const banner = page.getByText("Offline – last updated");
  await banner.waitFor();

  await toggleDevSwitch(page, "Phone offline");

  await expect(banner).toBeHidden();
});

test("an idle game from the watch can be finished on the phone", async ({ page, openScenario }) => {
  await openScenario("idleGame");
  await page.getByRole("button", { name: "Finish game" }).click();

  await page.getByRole("dialog").getByRole("button", { name: "Finish game" }).click();

  await expect(page.getByRole("button", { name: "Full recap" })).toBeVisible();
});

test("a tablet shows the ends beside the scoreboard", async ({ page, openScenario }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await openScenario("liveGame");
  const endCard = page.getByRole("group", { name: "End 6" });

  await expect.poll(async () => (await endCard.boundingBox())?.x).toBe(390);
});

test.describe("with French as the system language", () => {
  test.use({ locale: "fr-CA" });

  test("Tonight is in French", async ({ page, openScenario }) => {
    await openScenario("liveGame");

    await expect(page.getByText("Manche 6 sur 8")).toBeVisible();
  });
});
