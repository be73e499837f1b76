import { createNextEnd, getEndRecord } from "../end/endRecords";
import { assertCanCorrect, assertCanScore } from "../game/gameAssertions";
import { GameCommandError } from "../game/gameCommandError";
import type { GameRecords } from "../game/gameRecords";
import { readGame } from "../game/readGame";
import { type CommandContext, createRecordHeader, reviseRecord } from "../record/recordVersion";
import type { SyncRecord } from "../record/syncRecord";
import { formatTimestamp } from "../time/timestamp";
import type { ShotInput, ShotRecord } from "./shotRecord";

function createShot(
  records: GameRecords,
  { endId, loggedAt, call, turn, result }: ShotInput & Pick<ShotRecord, "endId" | "loggedAt">,
  context: CommandContext,
): ShotRecord {
  return {
    ...createRecordHeader(context.createId(), null, context),
    recordType: "shot",
    gameId: records.game.id,
    endId,
    seq: Math.max(0, ...records.shots.map((shot) => shot.seq)) + 1,
    call,
    turn,
    result,
    loggedAt,
  };
}

function findShot(records: GameRecords, shotId: string): ShotRecord | undefined {
  return records.shots.find((shot) => shot.id === shotId && !shot.deleted);
}

/** Adds a shot to the open end, and first opens an end if another device's edit left none. */
export function logShot(
  records: GameRecords,
  shot: ShotInput,
  context: CommandContext,
): SyncRecord[] {
  assertCanScore(records.game, context);
  const loggedAt = formatTimestamp(context.now);
  const { openEnd } = readGame(records);
  if (openEnd) return [createShot(records, { ...shot, endId: openEnd.id, loggedAt }, context)];

  const newEnd = createNextEnd(records, context);
  return [newEnd, createShot(records, { ...shot, endId: newEnd.id, loggedAt }, context)];
}

/** Adds a forgotten shot. It takes its end's time, so that it does not count as activity. */
export function addShot(
  records: GameRecords,
  endId: string,
  shot: ShotInput,
  context: CommandContext,
): SyncRecord[] {
  assertCanCorrect(records.game, context);
  const end = getEndRecord(records, endId);
  const loggedAt = end.closedAt ?? end.startedAt;
  return [createShot(records, { ...shot, endId, loggedAt }, context)];
}

export function updateShot(
  records: GameRecords,
  shotId: string,
  { call, turn, result }: ShotInput,
  context: CommandContext,
): SyncRecord[] {
  assertCanCorrect(records.game, context);
  const shot = findShot(records, shotId);
  if (!shot) {
    throw new GameCommandError("shotNotFound", `game ${records.game.id} has no shot ${shotId}`);
  }
  return [reviseRecord(shot, { call, turn, result }, context)];
}

export function deleteShot(
  records: GameRecords,
  shotId: string,
  context: CommandContext,
): SyncRecord[] {
  assertCanCorrect(records.game, context);
  const shot = findShot(records, shotId);
  return shot ? [reviseRecord(shot, { deleted: true }, context)] : [];
}
