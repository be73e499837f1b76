import { expect, test } from "vitest";

import { createTestContext } from "../testing/createTestContext";
import { saveProfile, saveWatchSettings } from "./profileCommands";

const NO_RECORDS = { profile: null, details: null };

test("saving a name does not write the record of club and team", () => {
  expect(saveProfile(NO_RECORDS, { displayName: "Robin" }, createTestContext())).toMatchObject([
    { recordType: "profile", displayName: "Robin" },
  ]);
});

test("saving an empty profile writes no record", () => {
  expect(saveProfile(NO_RECORDS, { displayName: " ", club: "" }, createTestContext())).toEqual([]);
});

test("changing one watch setting keeps the others", () => {
  const previous = saveWatchSettings(null, { defaultEnds: 10 }, createTestContext());

  expect(saveWatchSettings(previous, { haptics: false }, createTestContext())).toMatchObject({
    defaultEnds: 10,
    haptics: false,
  });
});
