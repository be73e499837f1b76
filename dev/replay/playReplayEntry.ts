import { type EndScore, SHOT_POINTS, SHOT_RESULTS, type ShotResult } from "@shotstone/domain";
import {
  getGame,
  saveGameCommand,
  saveStartedGame,
} from "@shotstone/mobile/src/repositories/game/gameRepository";
import type { LocalStore } from "@shotstone/mobile/src/repositories/store/localStore";

import type { ReplayEntry } from "./replayFile";

function getEndScore({ us, them }: ReplayEntry["ends"][number]): EndScore {
  if (us > 0) return { scorer: "us", points: us };
  return them > 0 ? { scorer: "them", points: them } : { scorer: "blank", points: 0 };
}

function getShotResult(points: number): ShotResult {
  const result = SHOT_RESULTS.find((candidate) => SHOT_POINTS[candidate] === points);
  if (!result) throw new Error(`points must be between 0 and 4, received ${points}`);
  return result;
}

/** Plays `entry` one command at a time, as a watch would, and returns the game's id. */
export async function playReplayEntry(watch: LocalStore, entry: ReplayEntry): Promise<string> {
  const gameId = await saveStartedGame(watch, entry);

  async function logShots(endNumber: number): Promise<void> {
    const shots = entry.shots.filter((shot) => shot.endNumber === endNumber);
    for (const { call, turn, points } of shots) {
      const result = getShotResult(points);
      await saveGameCommand(watch, gameId, { type: "logShot", call, turn, result });
    }
  }

  let endId = (await getGame(watch, gameId))?.openEnd?.id ?? null;
  for (const [index, end] of entry.ends.entries()) {
    await logShots(index + 1);
    const [, nextEnd] = await saveGameCommand(watch, gameId, {
      type: "scoreEnd",
      endId,
      ...getEndScore(end),
    });
    endId = nextEnd?.id ?? null;
  }
  await logShots(entry.ends.length + 1);
  await saveGameCommand(watch, gameId, { type: "finishGame" });
  return gameId;
}
