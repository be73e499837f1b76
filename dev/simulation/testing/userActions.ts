import { GameCommandError, groupRecordsByGame, readGame } from "@shotstone/domain";
import {
  saveGameCommand,
  saveStartedGame,
} from "@shotstone/mobile/src/repositories/game/gameRepository";

import { listStoredRecords } from "../../testing/openTestDevice";
import { InjectedStorageError } from "./simulatedDevice";

function selectItem(items, index) {
  return items[index % items.length];
}

function buildCommand(game, { commandType: type, itemIndex, shot, score, details }) {
  const endId = selectItem(game.ends, itemIndex)?.id;
  const shotId = selectItem(game.shots, itemIndex)?.id;
  const fieldsByType = {
    logShot: shot,
    scoreEnd: { endId: game.openEnd?.id ?? null, ...score },
    addShot: { endId, ...shot },
    updateShot: { shotId, ...shot },
    deleteShot: { shotId },
    addEnd: score,
    updateEnd: { endId, ...score },
    deleteEnd: { endId },
    updateGameSetup: { hammerFirstEnd: selectItem(["us", "them"], itemIndex) },
    saveGameDetails: { details },
  };
  return { type, ...fieldsByType[type] };
}

/** Runs `action` as the app would, and logs what it wrote. A refused action writes nothing. */
async function runUserAction({ store, service }, writeLog, action) {
  const recordsBefore = await listStoredRecords(store);
  try {
    await action(recordsBefore);
  } catch (error) {
    if (error instanceof GameCommandError || error instanceof InjectedStorageError) return;
    throw error;
  }
  writeLog.addWrites(recordsBefore, await listStoredRecords(store));
  void service.pushChanges();
}

export function startUserGame(device, writeLog) {
  const setup = { hammerFirstEnd: "us", plannedEnds: 8, gameFormat: "fours" };
  return runUserAction(device, writeLog, () => saveStartedGame(device.store, setup));
}

export function runUserCommand(device, writeLog, step) {
  return runUserAction(device, writeLog, async (storedRecords) => {
    const visibleGames = groupRecordsByGame(storedRecords).filter(({ game }) => !game.deleted);
    if (visibleGames.length === 0) return;
    const game = readGame(selectItem(visibleGames, step.gameIndex));
    await saveGameCommand(device.store, game.id, buildCommand(game, step));
  });
}
