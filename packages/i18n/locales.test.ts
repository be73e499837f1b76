import { describe, expect, test } from "vitest";

import { en } from "./locales/en";
import { fr } from "./locales/fr";

// French has only the ordinal categories "one" and "other".
const ENGLISH_ONLY_KEY_PATTERN = /_ordinal_(two|few)$/;

function flattenEntries(resource, prefix = "") {
  return Object.entries(resource)
    .flatMap(([key, value]) =>
      typeof value === "string"
        ? [[prefix + key, value]]
        : flattenEntries(value, `${prefix}${key}.`),
    )
    .filter(([key]) => !ENGLISH_ONLY_KEY_PATTERN.test(key));
}

function listKeys(resource) {
  return flattenEntries(resource)
    .map(([key]) => key)
    .sort();
}

/** Omits `count`, which a singular form may spell out. */
function getPlaceholdersByKey(resource) {
  return Object.fromEntries(
    flattenEntries(resource).map(([key, text]) => [key, new Set(text.match(/{{(?!count\b)\w+/g))]),
  );
}

describe.each(Object.keys(en))("the %s namespace", (namespace) => {
  test("has the same keys in English and French", () => {
    expect(listKeys(fr[namespace])).toEqual(listKeys(en[namespace]));
  });

  test("has the same placeholders in English and French", () => {
    expect(getPlaceholdersByKey(fr[namespace])).toEqual(getPlaceholdersByKey(en[namespace]));
  });
});
