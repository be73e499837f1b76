import { type CommandContext, reviseRecord } from "../record/recordVersion";
import type { GameRecord } from "./gameRecord";

export function isScoredOnOtherDevice(
  game: Pick<GameRecord, "status" | "scoringDeviceId">,
  context: Pick<CommandContext, "deviceId">,
): boolean {
  return game.status === "live" && game.scoringDeviceId !== context.deviceId;
}

/**
 * Returns the next version of `game`. If another device is scoring it, `updatedAt` advances by only
 * 1 ms, so that any change that the scoring device has not yet sent wins.
 */
export function reviseGame(
  game: GameRecord,
  changes: Partial<GameRecord>,
  context: CommandContext,
): GameRecord {
  const now = isScoredOnOtherDevice(game, context) ? Date.parse(game.updatedAt) + 1 : context.now;
  return reviseRecord(game, changes, { ...context, now });
}

/** Also advances by only 1 ms if the game was finished without its scoring device. */
export function createGameTombstone(game: GameRecord, context: CommandContext): GameRecord {
  // Only the 1 ms step of `reviseGame` dates a finish before the game's end.
  const isFinishedByFollower = game.endedAt !== null && game.updatedAt < game.endedAt;
  const now = isFinishedByFollower ? Date.parse(game.updatedAt) + 1 : context.now;
  return reviseGame(game, { deleted: true }, { ...context, now });
}
