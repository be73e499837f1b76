import { expect, test } from "vitest";

import { seasonInputSchema } from "./seasonInputSchema";

const SEASON = { name: "Winter", startDate: "2026-10-01", endDate: "2027-03-31" };

test.each([
  ["no dates", { startDate: null, endDate: null }, []],
  ["one day", { endDate: "2026-10-01" }, []],
  ["a name of 80 code units", { name: "🥌".repeat(40) }, []],
  ["a name of 82 code units", { name: "🥌".repeat(41) }, ["name"]],
  ["a blank name", { name: "  " }, ["name"]],
  ["an end before its start", { endDate: "2026-09-30" }, ["endDate"]],
  ["two errors", { name: "", endDate: "2026-09-30" }, ["name", "endDate"]],
])("validates a season with %s", (_name, changes, expectedFields) => {
  const issues = seasonInputSchema.safeParse({ ...SEASON, ...changes }).error?.issues ?? [];

  expect(issues.flatMap((issue) => issue.path)).toEqual(expectedFields);
});
