import { expect, test } from "vitest";

import { selectLocale } from "./selectLocale";

test.each([
  [["fr-CA", "en-CA"], "fr-CA"],
  [["de-CH", "fr-CH", "en-GB"], "fr-CH"],
  [["en-GB"], "en-GB"],
  [["sv-SE"], "en-CA"],
  [["frr-DE"], "en-CA"],
])("the preferred locales %j select %s", (preferredLocales, expectedLocale) => {
  expect(selectLocale(preferredLocales)).toBe(expectedLocale);
});
