import type { Game, GameSetup } from "@shotstone/domain";

import { getWatchSettings } from "../shared/profileRepository";
import type { LocalStore } from "../store/localStore";
import { getGame, saveStartedGame } from "./gameRepository";

export type GameOptions = Pick<GameSetup, "plannedEnds" | "gameFormat">;

/** Returns the live game that this device scores, or else the latest game that it scored. */
async function findLatestOwnGame(store: LocalStore): Promise<Game | null> {
  const [row] = await store.database.queryRows<{ id: string }>(
    `SELECT id FROM game_summaries WHERE scoring_device_id = ?
     ORDER BY status = 'live' DESC, started_at DESC LIMIT 1`,
    [store.deviceId],
  );
  return row ? getGame(store, row.id) : null;
}

/** Returns the length and format of this device's latest game, or else the watch's defaults. */
export async function getDefaultGameOptions(store: LocalStore): Promise<GameOptions> {
  const game = await findLatestOwnGame(store);
  if (game) return { plannedEnds: game.plannedEnds, gameFormat: game.gameFormat };

  const { defaultEnds, gameFormat } = await getWatchSettings(store);
  return { plannedEnds: defaultEnds, gameFormat };
}

/** Returns the id of this device's live game, and starts one with `setup` only if it has none. */
export async function startOrResumeGame(store: LocalStore, setup: GameSetup): Promise<string> {
  const game = await findLatestOwnGame(store);
  return game?.status === "live" ? game.id : saveStartedGame(store, setup);
}
