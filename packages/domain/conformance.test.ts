import { describe, expect, test } from "vitest";

import correctionCases from "../conformance/corrections.json";
import mergeCases from "../conformance/merge.json";
import scoringCases from "../conformance/scoring.json";
import templates from "../conformance/templates.json";
import validationCases from "../conformance/validation.json";
import { groupRecordsByGame, parseRecord, selectNewerRecords, syncRecordSchema } from "./index";
import { describeGame, runScoringCase } from "./testing/conformance";
import { TEST_START_TIME } from "./testing/createTestContext";

function describeMergedGame(entries) {
  const records = entries.map((entry) =>
    syncRecordSchema.parse({ ...templates[entry.recordType], ...entry }),
  );
  const [gameRecords] = groupRecordsByGame(selectNewerRecords(records, new Map()));
  return describeGame(gameRecords, TEST_START_TIME);
}

describe("scoring and corrections", () => {
  test.each([...scoringCases, ...correctionCases])("$name", (testCase) => {
    expect(runScoringCase(testCase)).toMatchObject({ error: null, ...testCase.expected });
  });
});

describe("merge", () => {
  test.each(mergeCases)("$name", ({ records, expected }) => {
    expect(describeMergedGame(records)).toMatchObject(expected);
  });

  test.each(mergeCases)("$name, in reverse order", ({ records, expected }) => {
    expect(describeMergedGame(records.toReversed())).toMatchObject(expected);
  });
});

describe("validation", () => {
  test.each(validationCases)("$name", ({ template, overrides, omittedFields = [], expected }) => {
    const record = { ...templates[template], ...overrides };
    for (const field of omittedFields) delete record[field];

    const result = parseRecord(JSON.stringify(record));

    expect({ isValid: result.isValid, fields: result.record }).toMatchObject(expected);
  });
});
