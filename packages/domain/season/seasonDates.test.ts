import { expect, test } from "vitest";

import { findSeasonByDate, suggestSeason } from "./seasonDates";

const SEASONS = [
  { id: "year", name: "2026–27", startDate: "2026-07-01", endDate: "2027-06-30" },
  { id: "spring", name: "Spring", startDate: "2027-03-01", endDate: "2027-04-30" },
  { id: "undated", name: "Juniors", startDate: null, endDate: null },
];

test.each([
  ["a season contains its first day", "2026-07-01", "year"],
  ["a season contains its last day", "2027-06-30", "year"],
  ["the latest-starting of two seasons wins", "2027-03-15", "spring"],
  ["a season without dates contains no day", "2020-01-01", undefined],
])("%s", (_rule, date, expectedId) => {
  expect(findSeasonByDate(SEASONS, date)?.id).toBe(expectedId);
});

test.each(["2026-07-01", "2027-06-30"])(
  "the season suggested on %s runs from July 2026 to June 2027",
  (date) => {
    expect(suggestSeason(date)).toEqual({
      name: "2026–27",
      startDate: "2026-07-01",
      endDate: "2027-06-30",
    });
  },
);
