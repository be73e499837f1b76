import { expect, test } from "vitest";

import { buildGameListItems } from "./buildGameListItems";

function createPage(...dates) {
  const games = dates.map((date) => ({ id: date, startedAt: `${date}T18:00:00.000Z` }));
  return { games, resultsByMonth: {} };
}

const listKeys = (pages) => buildGameListItems(pages).map((item) => item.key);

test("a month that spans two pages has one header", () => {
  const pages = [createPage("2027-01-07", "2026-12-17"), createPage("2026-12-10")];

  expect(listKeys(pages)).toEqual(["2027-01", "2027-01-07", "2026-12", "2026-12-17", "2026-12-10"]);
});

test("a game on two overlapping pages has one row", () => {
  const pages = [createPage("2027-01-07", "2027-01-03"), createPage("2027-01-03", "2027-01-02")];

  expect(listKeys(pages)).toEqual(["2027-01", "2027-01-07", "2027-01-03", "2027-01-02"]);
});

test("the first and last rows of a month are marked", () => {
  const [, ...rows] = buildGameListItems([createPage("2027-01-07", "2027-01-03")]);

  expect(rows).toMatchObject([
    { isFirstOfMonth: true, isLastOfMonth: false },
    { isFirstOfMonth: false, isLastOfMonth: true },
  ]);
});
