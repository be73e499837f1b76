import {
  applyGameChanges,
  buildLinescore,
  GameCommandError,
  getActivityState,
  getCurrentEndNumber,
  getCurrentHammer,
  isPastPlannedEnds,
  MINUTE_MS,
  readGame,
  runGameCommand,
  startGame,
} from "../index";
import { createTestContext, OTHER_DEVICE_ID } from "./createTestContext";

function describeEnd(end, game) {
  if (end.scorer === null) return end.id === game.openEnd?.id ? "open" : "unscored";
  return end.scorer === "blank" ? "blank" : `${end.scorer} ${end.points}`;
}

function describeLinescoreRow(game, side) {
  return buildLinescore(game)
    .map((column) => `${column[side].text || "_"}${column[side].hasHammer ? "*" : ""}`)
    .join(" ");
}

/** Returns the values that a conformance case can expect of a game. */
export function describeGame(records, now) {
  const game = readGame(records);
  return {
    status: game.status,
    score: game.score,
    endedAt: game.endedAt,
    shotCount: game.shots.length,
    currentEndNumber: getCurrentEndNumber(game),
    currentHammer: getCurrentHammer(game),
    isPastPlannedEnds: isPastPlannedEnds(game),
    activityState: getActivityState(game, now),
    ends: game.ends.map((end) => describeEnd(end, game)),
    hammerByEnd: game.ends.map((end) => end.hammer),
    shotsByEnd: game.ends.map((end) =>
      end.shots.map((shot) => `${shot.call} ${shot.turn} ${shot.result}`),
    ),
    highestStoredEndNumber: Math.max(0, ...records.ends.map((end) => end.number)),
    gameUpdatedAt: records.game.updatedAt,
    linescore: { us: describeLinescoreRow(game, "us"), them: describeLinescoreRow(game, "them") },
  };
}

function runStep(records, { endNumber, shotNumber, device, ...command }, context) {
  const game = readGame(records);
  const ids = { endId: game.ends[endNumber - 1]?.id, shotId: game.shots[shotNumber - 1]?.id };
  const deviceId = device === "other" ? OTHER_DEVICE_ID : context.deviceId;
  return runGameCommand(records, { ...command, ...ids }, { ...context, deviceId });
}

export function runScoringCase({ setup, steps }) {
  const context = createTestContext();
  let records = startGame(setup, context);
  let changes = [];
  try {
    for (const step of steps) {
      if (step.type === "advanceClock") {
        context.now += step.minutes * MINUTE_MS;
      } else {
        changes = runStep(records, step, context);
        records = applyGameChanges(records, changes);
      }
    }
  } catch (error) {
    if (!(error instanceof GameCommandError)) throw error;
    return { ...describeGame(records, context.now), error: error.code };
  }
  const changedRecordTypes = changes.map((record) => record.recordType);
  return { ...describeGame(records, context.now), changedRecordTypes, error: null };
}
