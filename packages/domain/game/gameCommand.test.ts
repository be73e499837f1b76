import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  addPastGame,
  applyGameChanges,
  flattenGameRecords,
  GameCommandError,
  parseRecord,
  readGame,
  runGameCommand,
} from "../index";
import { buildGameRecords } from "../testing/buildGame";
import { createTestContext } from "../testing/createTestContext";

const ONE_END = [{ scorer: "us", points: 2, shots: ["draw in good"] }];

describe("saveGameDetails", () => {
  function saveDetails(records, details) {
    return runGameCommand(records, { type: "saveGameDetails", details }, createTestContext())[0];
  }

  test("keeps the fields that it is not given", () => {
    const records = buildGameRecords({ details: { opponent: "Hack Attack" } });

    expect(saveDetails(records, { sheet: "C" })).toMatchObject({
      opponent: "Hack Attack",
      sheet: "C",
    });
  });

  test("refuses notes over 2,000 characters", () => {
    expect(() => saveDetails(buildGameRecords(), { notes: "x".repeat(2001) })).toThrow(
      "at most 2000 characters",
    );
  });
});

describe("deleteGame", () => {
  const records = buildGameRecords({ ends: ONE_END, details: { notes: "private remark" } });
  const tombstones = runGameCommand(records, { type: "deleteGame" }, createTestContext());

  test("writes tombstones for the game and its details only", () => {
    expect(tombstones).toMatchObject([
      { recordType: "game", deleted: true },
      { recordType: "gameDetails", deleted: true },
    ]);
  });

  test("leaves no free text in the tombstones", () => {
    expect(JSON.stringify(tombstones)).not.toContain("private remark");
  });

  test("makes the game refuse further commands", () => {
    const deletedRecords = applyGameChanges(records, tombstones);

    expect(() =>
      runGameCommand(deletedRecords, { type: "finishGame" }, createTestContext()),
    ).toThrow("is deleted");
  });
});

test("a past game is final, with the score of its linescore", () => {
  const records = addPastGame(
    {
      hammerFirstEnd: "us",
      plannedEnds: 8,
      gameFormat: "fours",
      startedAt: "2026-03-01T17:00:00.000Z",
      ends: [
        { scorer: "us", points: 2 },
        { scorer: "them", points: 3 },
      ],
    },
    createTestContext(),
  );

  expect(readGame(records)).toMatchObject({ status: "final", score: { us: 2, them: 3 } });
});

describe("after any sequence of commands on a live game", () => {
  const stepsArbitrary = fc.array(
    fc.record({
      type: fc.constantFrom(
        "logShot",
        "scoreEnd",
        "undoLastAction",
        "addShot",
        "deleteShot",
        "updateEnd",
        "deleteEnd",
      ),
      scorer: fc.constantFrom("us", "them", "blank"),
      points: fc.nat(3),
      index: fc.nat(3),
    }),
    { maxLength: 40, size: "max" },
  );

  function runSteps(steps) {
    let records = buildGameRecords({ isFinished: false });
    for (const { index, ...step } of steps) {
      const game = readGame(records);
      const end = step.type === "scoreEnd" ? game.openEnd : game.ends[index];
      const command = {
        ...step,
        call: "hit",
        turn: "in",
        result: "fair",
        endId: end?.id,
        shotId: game.shots[index]?.id,
      };
      try {
        records = applyGameChanges(records, runGameCommand(records, command, createTestContext()));
      } catch (error) {
        if (!(error instanceof GameCommandError)) throw error;
      }
    }
    return records;
  }

  function assertProperty(predicate) {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => predicate(runSteps(steps))),
      { seed: 1, numRuns: 100 },
    );
  }

  test("exactly the last end is unscored", () => {
    assertProperty((records) => {
      const { ends } = readGame(records);
      expect(ends.filter((end) => end.scorer === null)).toEqual([ends.at(-1)]);
    });
  });

  test("every record is valid for another device", () => {
    assertProperty((records) => {
      for (const record of flattenGameRecords(records)) {
        expect(parseRecord(JSON.stringify(record))).toEqual({ isValid: true, record });
      }
    });
  });
});
