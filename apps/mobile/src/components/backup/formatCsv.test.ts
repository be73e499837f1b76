import { expect, test } from "vitest";

import { formatCsvRow, getCsvDelimiter, joinCsvRows } from "./formatCsv";

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nsecond line"])(
  "the formula %j is marked as text",
  (text) => {
    expect(formatCsvRow([text], ",")).toBe(`"'${text}"`);
  },
);

test.each(["8-4", "8–4", "8 - 4", "8/4", "8:4", "12-7-1", "2011-12", "007", "1E5"])(
  "%j is marked as text, so that it does not become a date or a number",
  (text) => {
    expect(formatCsvRow([text], ",")).toBe(`"'${text}"`);
  },
);

test.each(["Équipe Bélanger", "Won 8-4", "2026–27", "3", "2027-01-07", "19:00", "0 2 1 0 X X"])(
  "%j is written unchanged",
  (text) => {
    expect(formatCsvRow([text], ",")).toBe(text);
  },
);

test("text with a delimiter, a quote or a line break is quoted", () => {
  expect(formatCsvRow(["a;b", 'The "A" team', "one\ntwo"], ";")).toBe(
    '"a;b";"The ""A"" team";"one\ntwo"',
  );
});

test("null is an empty cell and 0 is not", () => {
  expect(formatCsvRow([null, 0, 8], ",")).toBe(",0,8");
});

test("a file starts with a byte order mark and ends each row with CRLF", () => {
  expect(joinCsvRows(["a,b", "1,2"])).toBe("\uFEFFa,b\r\n1,2\r\n");
});

test.each([
  [".", ","],
  [",", ";"],
  [null, ","],
])("the decimal separator %j selects the delimiter %j", (decimalSeparator, expectedDelimiter) => {
  expect(getCsvDelimiter(decimalSeparator)).toBe(expectedDelimiter);
});
