import { flattenGameRecords } from "@shotstone/domain";
import { buildGameRecords } from "@shotstone/domain/testing/buildGame";
import { createTestContext } from "@shotstone/domain/testing/createTestContext";

import { saveRecords } from "../repositories/store/saveRecords";

export const PAST_GAME = {
  hammerFirstEnd: "us",
  plannedEnds: 8,
  gameFormat: "fours",
  startedAt: "2027-01-02T17:00:00.000Z",
  ends: [{ scorer: "us", points: 2 }],
};

const ENDS_BY_RESULT = {
  win: [{ scorer: "us", points: 2 }],
  loss: [{ scorer: "them", points: 1 }],
  tie: [{ scorer: "blank" }],
};

function buildTestGame({ start = "2027-01-07T19:00", result = "win", ...options }) {
  const context = createTestContext({ now: new Date(start).getTime() });
  return buildGameRecords({ ends: ENDS_BY_RESULT[result], context, ...options });
}

/**
 * Saves games of one end and returns their ids. A game is `{ start, result }`, with `start` in local
 * time, plus any option of `buildGameRecords`.
 */
export async function saveTestGames(store, games) {
  const gameRecords = games.map(buildTestGame);
  await saveRecords(store, () => gameRecords.flatMap(flattenGameRecords));
  return gameRecords.map((records) => records.game.id);
}
