import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { setColorScheme } from "./support/setColorScheme";
import { downloadSharedImage, getPreview, openCardShare, openGameShare } from "./support/share";
import { expect, test } from "./support/test";
import { waitForStableDom } from "./support/waitForStableDom";

const NAME_PATTERN = /Robin|Northern Four|Lakeview|Lindqvist|Championship/;

const IMAGES = [
  { name: "game", openShare: openGameShare, fileName: "shotstone-game-2027-01-07.png" },
  { name: "card", openShare: openCardShare, fileName: "shotstone-card.png" },
];

function parsePngHeader(png: Buffer) {
  return {
    signature: png.toString("ascii", 1, 4),
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
  };
}

async function readSharedImage(page: Page) {
  return readFile(await (await downloadSharedImage(page)).path());
}

test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 });

for (const { name, openShare, fileName } of IMAGES) {
  test(`the ${name} image is a 1080 × 1350 PNG named ${fileName}`, async ({
    page,
    openScenario,
  }) => {
    await openScenario("finishedGame");
    await openShare(page);

    const download = await downloadSharedImage(page);

    const header = parsePngHeader(await readFile(await download.path()));
    expect(header).toEqual({ signature: "PNG", width: 1080, height: 1350 });
    expect(download.suggestedFilename()).toBe(fileName);
  });
}

test("the image is the same on a light phone and a dark tablet", async ({ page, openScenario }) => {
  await openScenario("singleGame");
  await openGameShare(page);
  const phoneImage = await readSharedImage(page);

  await page.setViewportSize({ width: 1180, height: 820 });
  await setColorScheme(page, "dark");
  await waitForStableDom(page);

  expect((await readSharedImage(page)).equals(phoneImage)).toBe(true);
});

test("hidden names stay out of the captured view after a restart", async ({
  page,
  openScenario,
}) => {
  await openScenario("finishedGame");
  await openGameShare(page);
  await page.getByRole("switch", { name: "Hide opponent" }).click();
  await page.getByRole("switch", { name: "Hide my name" }).click();

  await page.goto("/");
  await openGameShare(page);

  expect(await getPreview(page).evaluate((element) => element.outerHTML)).not.toMatch(NAME_PATTERN);
});
