import { expect, test } from "vitest";

import { applyGameChanges, getGameDuration, MINUTE_MS, readGame, runGameCommand } from "../index";
import { buildGameRecords } from "../testing/buildGame";
import { createTestContext, TEST_START_TIME } from "../testing/createTestContext";

function addSecondEnd({ isFinished = true } = {}) {
  const records = buildGameRecords({ ends: [{ scorer: "us", points: 2 }], isFinished });
  const context = createTestContext({ now: TEST_START_TIME + 500 * MINUTE_MS });
  const changes = runGameCommand(records, { type: "addEnd", scorer: "them", points: 3 }, context);
  return readGame(applyGameChanges(records, changes));
}

test("an added end follows the last end of a final game", () => {
  const game = addSecondEnd();

  expect(game.ends[1]).toMatchObject({ number: 2, hammer: "them", scorer: "them", points: 3 });
});

test("an end added later does not lengthen the game", () => {
  expect(getGameDuration(addSecondEnd())).toBe(0);
});

test("an end cannot be added to a live game", () => {
  expect(() => addSecondEnd({ isFinished: false })).toThrow("is live; use scoreEnd");
});
