import {
  applyGameChanges,
  type EndScore,
  type Game,
  type GameSetup,
  readGame,
  runGameCommand,
  startGame,
} from "@shotstone/domain";

/** Plays `ends` in an unsaved live game, whose open end is the next one to enter. */
export function buildPreviewGame(setup: GameSetup, ends: EndScore[]): Game {
  let idCount = 0;
  const context = { now: 0, deviceId: "preview", createId: () => String(++idCount) };

  // Fours accepts every count, including one entered before the format was changed to doubles.
  let records = startGame({ ...setup, gameFormat: "fours" }, context);
  for (const score of ends) {
    const endId = readGame(records).openEnd?.id ?? null;
    const changes = runGameCommand(records, { type: "scoreEnd", endId, ...score }, context);
    records = applyGameChanges(records, changes);
  }
  return readGame({ ...records, game: { ...records.game, gameFormat: setup.gameFormat } });
}
