import { expect, test } from "vitest";

import { flattenGameRecords } from "../game/gameRecords";
import { saveProfile } from "../profile/profileCommands";
import { buildGameRecords } from "../testing/buildGame";
import { createTestContext } from "../testing/createTestContext";
import { summarizeRestore } from "./summarizeRestore";

const GAME = buildGameRecords({ ends: [{ shots: ["draw in good", "hit out miss"] }] });

function buildChanges(action, records) {
  return records.map((record) => ({ action, record }));
}

test.each([
  ["add", { addedGames: 1, undeletedGames: 0, updatedGames: 0 }],
  ["undelete", { addedGames: 0, undeletedGames: 1, updatedGames: 0 }],
  ["update", { addedGames: 0, undeletedGames: 0, updatedGames: 1 }],
])("a game whose records have the action %s counts once", (action, expectedCounts) => {
  const changes = buildChanges(action, flattenGameRecords(GAME));

  expect(summarizeRestore(changes)).toMatchObject(expectedCounts);
});

test("a stored game that only gains shots counts as updated", () => {
  const changes = buildChanges("add", GAME.shots);

  expect(summarizeRestore(changes)).toMatchObject({ addedGames: 0, updatedGames: 1 });
});

test("the profile's two records count as one profile", () => {
  const records = saveProfile(
    { profile: null, details: null },
    { displayName: "Robin", club: "Lakeview CC" },
    createTestContext(),
  );

  expect(summarizeRestore(buildChanges("add", records)).profiles).toBe(1);
});
