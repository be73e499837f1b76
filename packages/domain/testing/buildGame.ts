import { applyGameChanges, readGame, runGameCommand, startGame } from "../index";
import { createTestContext } from "./createTestContext";

/**
 * Plays a game through the commands. An end is `{ scorer, points, shots }` and stays unscored
 * without a `scorer`; a shot is written "draw in good".
 */
export function buildGameRecords({
  hammerFirstEnd = "us",
  plannedEnds = 8,
  gameFormat = "fours",
  ends = [],
  details = undefined,
  isFinished = true,
  durationMs = 0,
  context = createTestContext(),
} = {}) {
  let records = startGame({ hammerFirstEnd, plannedEnds, gameFormat }, context);
  function runCommand(command, now = context.now) {
    records = applyGameChanges(records, runGameCommand(records, command, { ...context, now }));
  }

  for (const { scorer, points = 0, shots = [] } of ends) {
    for (const shot of shots) {
      const [call, turn, result] = shot.split(" ");
      runCommand({ type: "logShot", call, turn, result });
    }
    const endId = readGame(records).openEnd.id;
    if (scorer) runCommand({ type: "scoreEnd", endId, scorer, points });
  }
  if (details) runCommand({ type: "saveGameDetails", details });
  if (isFinished) runCommand({ type: "finishGame" }, context.now + durationMs);
  return records;
}

export function buildGame(options = {}) {
  return readGame(buildGameRecords(options));
}
