import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { expect, test } from "vitest";

import { saveTestGames } from "../../testing/saveTestGames";
import { listUsedNames } from "./usedNameRepository";

test("each name is listed once, the most recently played first", async () => {
  const store = await openMemoryStore();
  await saveTestGames(store, [
    { start: "2027-01-01T19:00", details: { opponent: "Okafor" } },
    { start: "2027-01-02T19:00", details: { opponent: "Berg" } },
    { start: "2027-01-03T19:00", details: { opponent: "Okafor" } },
    { start: "2027-01-04T19:00" },
  ]);

  expect(await listUsedNames(store, "opponent")).toEqual(["Okafor", "Berg"]);
});
