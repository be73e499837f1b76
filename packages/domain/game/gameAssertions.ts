import { type EndScore, findPointsError, MAX_END_POINTS } from "../end/endScore";
import type { CommandContext } from "../record/recordVersion";
import { GameCommandError } from "./gameCommandError";
import { type GameRecord, MAX_PLANNED_ENDS, plannedEndsSchema } from "./gameRecord";
import { isScoredOnOtherDevice } from "./reviseGame";

/** A live game is changed only by the device that started it; a closed game by any device. */
export function assertCanCorrect(game: GameRecord, context: CommandContext): void {
  if (isScoredOnOtherDevice(game, context)) {
    throw new GameCommandError(
      "notScoringDevice",
      `game ${game.id} is scored on device ${game.scoringDeviceId}, not ${context.deviceId}`,
    );
  }
}

export function assertCanScore(game: GameRecord, context: CommandContext): void {
  if (game.status !== "live") {
    throw new GameCommandError("gameNotLive", `status must be "live", received "${game.status}"`);
  }
  assertCanCorrect(game, context);
}

export function assertValidScore(game: GameRecord, { scorer, points }: EndScore): void {
  const message = findPointsError(scorer, points, MAX_END_POINTS[game.gameFormat]);
  if (message) throw new GameCommandError("invalidPoints", message);
}

export function assertValidPlannedEnds(plannedEnds: number): void {
  if (!plannedEndsSchema.safeParse(plannedEnds).success) {
    throw new GameCommandError(
      "invalidPlannedEnds",
      `plannedEnds must be between 1 and ${MAX_PLANNED_ENDS}, received ${plannedEnds}`,
    );
  }
}
