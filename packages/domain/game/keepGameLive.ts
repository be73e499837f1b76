import {
  type CommandContext,
  createRecordHeader,
  isNewerVersion,
  reviseRecord,
} from "../record/recordVersion";
import type { SyncRecord } from "../record/syncRecord";
import { getActivityState, hasRecordedPlay } from "./gameProgress";
import type { GameRecord } from "./gameRecord";
import type { GameRecords } from "./gameRecords";
import { type Game, readGame } from "./readGame";

function isDiscardingPlay(pulledGame: GameRecord, game: Game, now: number): boolean {
  if (!hasRecordedPlay(game)) return false;
  const isInPlay = getActivityState(game, now) === "active";
  // `endedAt` is the last activity that the other device had seen when it finished the game.
  const hasSeenAllPlay = pulledGame.endedAt === game.lastActivityAt;
  return pulledGame.deleted
    ? isInPlay || !hasSeenAllPlay
    : isInPlay && pulledGame.status !== "live";
}

/**
 * A device that is missing the latest play can close a game that only looks idle. On the scoring
 * device of the live game `records`, returns the versions that beat such a `pulledGame`.
 */
export function keepGameLive(
  records: GameRecords,
  pulledGame: GameRecord,
  context: CommandContext,
): SyncRecord[] {
  const { game, details } = records;
  if (!isNewerVersion(pulledGame, game)) return [];
  if (!isDiscardingPlay(pulledGame, readGame(records), context.now)) return [];

  const liveGame = { ...game, ...createRecordHeader(game.id, pulledGame, context) };
  const hasDetailsToKeep = pulledGame.deleted && details !== null && !details.deleted;
  return hasDetailsToKeep ? [reviseRecord(details, {}, context), liveGame] : [liveGame];
}
