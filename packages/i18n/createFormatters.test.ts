import { expect, test } from "vitest";

import { createFormatters } from "./createFormatters";
import { createI18n } from "./createI18n";

test.each([
  ["en-US", "formatShortDate", "2027-01-08T01:41:07.250Z", "Thu, Jan 7"],
  ["fr-CA", "formatShortDate", "2027-01-08T01:41:07.250Z", "jeu. 7 janv."],
  ["en-US", "formatLongDate", "2026-07-01", "July 1, 2026"],
  ["en-US", "formatMonthAndYear", "2027-01", "January 2027"],
  ["en-US", "formatTime", "2027-01-08T01:41:07.250Z", "8:41 PM"],
  ["en-GB", "formatTime", "2027-01-08T01:41:07.250Z", "20:41"],
  ["fr-CA", "formatTime", "2027-01-08T01:41:07.250Z", "20 h 41"],
  ["en-US", "formatDuration", 6_960_000, "1 h 56 min"],
  ["en-US", "formatDuration", 7_200_000, "2 h"],
  ["en-US", "formatDuration", 299_000, "4 min"],
  ["en-US", "formatClock", 4_722_000, "1:18:42"],
  ["en-US", "formatClock", 365_000, "6:05"],
  ["en-US", "formatClock", -2_000, "0:00"],
  ["en-US", "formatPercent", 77, "77%"],
  ["fr-CA", "formatPercent", 77, "77 %"],
  ["en-US", "formatPercent", null, "–"],
  ["en-US", "formatOrdinal", 3, "3rd"],
  ["en-US", "formatOrdinal", 11, "11th"],
  ["fr-CA", "formatOrdinal", 1, "1re"],
  ["fr-CA", "formatOrdinal", 2, "2e"],
])("in %s, %s(%j) returns %j", (locale, formatterName, input, expectedText) => {
  const formatters = createFormatters(createI18n(locale));

  // The kind of space differs between ICU versions.
  expect(formatters[formatterName](input).replace(/\s/g, " ")).toBe(expectedText);
});
