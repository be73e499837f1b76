import { HOUR_MS } from "@shotstone/domain";
import fc from "fast-check";

const DAY_MS = 24 * HOUR_MS;

/** Selects a game, end, shot or request, modulo the number that exist when the step runs. */
const index = fc.nat(30);
const deviceIndex = fc.nat(2);

const shot = fc.record({
  call: fc.constantFrom("draw", "hit"),
  turn: fc.constantFrom("in", "out"),
  result: fc.constantFrom("perfect", "good", "fair", "poor", "miss"),
});

const score = fc.oneof(
  fc.record({ scorer: fc.constantFrom("us", "them"), points: fc.integer({ min: 1, max: 8 }) }),
  fc.constant({ scorer: "blank", points: 0 }),
);

const details = fc.record(
  { opponent: fc.constantFrom("Roy", "Côté", "Singh"), notes: fc.string({ maxLength: 8 }) },
  { requiredKeys: [] },
);

function createWeightedChoice(weightsByValue) {
  const choices = Object.entries(weightsByValue);
  return fc.oneof(...choices.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));
}

const commandType = createWeightedChoice({
  logShot: 6,
  scoreEnd: 6,
  finishGame: 3,
  saveGameDetails: 3,
  undoLastAction: 2,
  addShot: 2,
  updateShot: 2,
  addEnd: 2,
  updateEnd: 2,
  deleteShot: 1,
  deleteEnd: 1,
  updateGameSetup: 1,
  deleteGame: 1,
});

const fault = createWeightedChoice({
  none: 8,
  lostRequest: 2,
  lostAcknowledgement: 2,
  duplicate: 2,
  reordering: 2,
  expiredCursor: 1,
});

function createStep(type, weight, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const step = fc.oneof(
  createStep("startGame", 1, { deviceIndex }),
  createStep("runCommand", 30, {
    deviceIndex,
    commandType,
    gameIndex: index,
    itemIndex: index,
    shot,
    score,
    details,
  }),
  createStep("deliverRequest", 20, { requestIndex: index, fault }),
  createStep("syncWithoutFaults", 5, { deviceIndex }),
  createStep("pull", 5, { deviceIndex }),
  createStep("syncNow", 1, { deviceIndex }),
  createStep("restart", 3, { deviceIndex }),
  createStep("failStatement", 2, { deviceIndex, statementCount: fc.nat(20) }),
  createStep("advanceClocks", 3, { durationMs: fc.constantFrom(1_000, HOUR_MS, DAY_MS) }),
);

export const historyArbitrary = fc.record({
  clockOffsets: fc.shuffledSubarray([-DAY_MS, 0, DAY_MS], { minLength: 3 }),
  pageSize: fc.integer({ min: 1, max: 8 }),
  steps: fc.array(step, { maxLength: 200, size: "max" }),
});
