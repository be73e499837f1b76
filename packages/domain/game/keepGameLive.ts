import { type CommandContext, createRecordHeader, isNewerVersion } from "../record/recordVersion";
import { getActivityState, hasRecordedPlay } from "./gameProgress";
import type { GameRecord } from "./gameRecord";
import type { GameRecords } from "./gameRecords";
import { readGame } from "./readGame";

/** A live game on its scoring device. */
export type OwnLiveGame = { records: GameRecords; hasUnsentPlay: boolean };

/**
 * A device that is missing the latest play can close a game that only looks idle. Returns a live
 * version that beats `pulledGame` if that would stop a game in play or delete unsent play.
 */
export function keepGameLive(
  { records, hasUnsentPlay }: OwnLiveGame,
  pulledGame: GameRecord,
  context: CommandContext,
): GameRecord | null {
  const game = readGame(records);
  const isClosing = pulledGame.deleted || pulledGame.status !== "live";
  if (!isClosing || !isNewerVersion(pulledGame, records.game) || !hasRecordedPlay(game))
    return null;

  const isInPlay = getActivityState(game, context.now) === "active";
  const isDeletingUnsentPlay = pulledGame.deleted && hasUnsentPlay;
  if (!isInPlay && !isDeletingUnsentPlay) return null;
  return { ...records.game, ...createRecordHeader(game.id, pulledGame, context) };
}
