import { expect, test } from "vitest";

import { suggestNames } from "./suggestNames";

const NAMES = ["Team Okafor", "Gagnon / Patel", "Équipe Bélanger"];

test.each([
  ["every name for empty text", "", NAMES],
  ["names with a word that starts with the text", "te", ["Team Okafor"]],
  ["a name whatever its accents and word order", "belan equ", ["Équipe Bélanger"]],
  ["the usual spelling of a name typed in lower case", "team okafor", ["Team Okafor"]],
  ["nothing once the text is a name", "Team Okafor ", []],
])("suggests %s", (_name, text, expected) => {
  expect(suggestNames(NAMES, text)).toEqual(expected);
});

test("suggests at most eight names", () => {
  expect(suggestNames([..."ABCDEFGHIJ"], "")).toEqual([..."ABCDEFGH"]);
});
