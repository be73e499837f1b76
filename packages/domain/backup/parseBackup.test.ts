import { describe, expect, test } from "vitest";

import { buildGameRecords } from "../testing/buildGame";
import { formatBackup, selectBackupRecords, serializeBackupRecords } from "./backupFormat";
import { assertBackupSize, parseBackupEnvelope, parseBackupRecord } from "./parseBackup";

function buildRecords(details) {
  const ends = [{ scorer: "us", points: 2, shots: ["draw in good"] }];
  return selectBackupRecords(buildGameRecords({ ends, details }));
}

function buildBackupText(records) {
  return formatBackup(serializeBackupRecords(records), "2027-01-08T01:00:00.000Z");
}

function parseRecords(text) {
  return parseBackupEnvelope(text).records.map(parseBackupRecord);
}

function getParseError(text) {
  try {
    parseRecords(text);
  } catch (error) {
    return error;
  }
}

/** Returns what a UTF-8 decoder makes of `text` saved in `encoding`. */
function saveInEncoding(text, encoding) {
  return Buffer.from(text, encoding).toString("utf8");
}

const RECORDS = buildRecords({ opponent: "Équipe Bélanger", notes: "Line one\nLine two 🥌" });
const TEXT = buildBackupText(RECORDS);

describe("a valid backup", () => {
  test.each([
    ["as written", TEXT],
    ["with a byte order mark", `\uFEFF${TEXT}`],
    ["with CRLF line ends", TEXT.replaceAll("\n", "\r\n")],
    ["indented with tabs", JSON.stringify(JSON.parse(TEXT), null, "\t")],
    ["on one line", JSON.stringify(JSON.parse(TEXT))],
    ["with an unknown field", JSON.stringify({ comment: "Mine", ...JSON.parse(TEXT) })],
  ])("gives the same records %s", (_description, text) => {
    expect(parseRecords(text)).toEqual(RECORDS);
  });

  test("keeps a replacement character that the user typed", () => {
    const records = buildRecords({ notes: "Pasted \uFFFD text" });

    expect(parseRecords(buildBackupText(records))).toEqual(records);
  });
});

describe("an invalid file", () => {
  test.each([
    ["no text", "empty", ""],
    ["only white space", "empty", "\uFEFF \r\n"],
    ["another app's JSON", "notBackup", '{"version":1,"records":[]}'],
    ["JSON null", "notBackup", "null"],
    ["prose", "notBackup", "Dear skip, the ice was keen, and we won."],
    ["an image", "notBackup", "\uFFFDPNG\r\n\u001a\n\0\0\0\rIHDR"],
    ["an English CSV export", "csv", "\uFEFFDate,Start time,Opponent\r\n"],
    ["a French CSV export", "csv", "\uFEFFDate;Heure de début;Adversaire\r\n"],
    ["a backup in UTF-16", "utf16", saveInEncoding(`\uFEFF${TEXT}`, "utf16le")],
    ["a backup in Latin-1", "notUtf8", saveInEncoding(TEXT, "latin1")],
    ["a missing comma", "malformed", TEXT.replace("},\n", "}\n")],
    ["a trailing comma", "malformed", TEXT.replace("]}", "],}")],
    ["a missing records field", "invalidHeader", TEXT.replace('"records"', '"rows"')],
    ["a newer envelope", "newerFormat", '{"format":"shotstone-backup","formatVersion":2}'],
    ["a newer record", "newerFormat", TEXT.replace('\n{"formatVersion":1', '\n{"formatVersion":2')],
    ["a record that is no object", "invalidRecord", TEXT.replace("[\n", "[\nnull,")],
  ])("with %s is rejected as %s", (_description, expectedCode, text) => {
    expect(getParseError(text).code).toBe(expectedCode);
  });

  test("is rejected as truncated wherever a backup is cut", () => {
    const prefixes = Array.from({ length: TEXT.trim().length - 1 }, (_, index) =>
      TEXT.slice(0, index + 1),
    );

    const codes = new Set(prefixes.map((prefix) => getParseError(prefix).code));

    expect([...codes]).toEqual(["truncated"]);
  });

  test("is reported with the field of its invalid header", () => {
    const error = getParseError(TEXT.replace(".000Z", "+00:00"));

    expect(error.location).toEqual({ fieldName: "createdAt" });
  });

  test("is reported with the number and field of its invalid record", () => {
    const error = getParseError(TEXT.replace('"call":"draw"', '"call":"guard"'));

    expect(error.location).toEqual({ recordNumber: 3, fieldName: "call" });
  });
});

describe("assertBackupSize", () => {
  test("accepts exactly 100 MB", () => {
    expect(() => assertBackupSize(100_000_000)).not.toThrow();
  });

  test("rejects one byte more", () => {
    expect(() => assertBackupSize(100_000_001)).toThrow(
      "byteCount must be at most 100000000, received 100000001",
    );
  });
});
