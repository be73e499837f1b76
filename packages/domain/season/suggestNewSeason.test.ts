import { expect, test } from "vitest";

import { suggestNewSeason } from "./suggestNewSeason";

test("suggests the July-to-June season around the date", () => {
  expect(suggestNewSeason("2027-01-07", [])).toEqual({
    name: "2026–27",
    startDate: "2026-07-01",
    endDate: "2027-06-30",
  });
});

test.each([
  ["name", { name: "2026–27", startDate: null }],
  ["start date", { name: "Winter", startDate: "2026-07-01" }],
])("suggests the next season when one has the same %s", (_name, season) => {
  expect(suggestNewSeason("2027-01-07", [season]).name).toBe("2027–28");
});
