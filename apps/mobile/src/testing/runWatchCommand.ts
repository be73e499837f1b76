import { act } from "@testing-library/react-native";

import { openDevice } from "../device/openDevice";
import { saveGameCommand } from "../repositories/game/gameRepository";
import { getTonightGames } from "../repositories/game/tonightRepository";

/** Runs `command` on the scenario's watch, against its current game, and uploads the result. */
export async function runWatchCommand(environment, command) {
  await act(async () => {
    const { store, syncService } = await openDevice(environment.watch);
    const { featuredGame } = await getTonightGames(store, true);
    await saveGameCommand(store, featuredGame.id, command);
    await syncService.start();
    syncService.stop();
  });
}
