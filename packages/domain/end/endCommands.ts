import { assertCanCorrect, assertCanScore, assertValidScore } from "../game/gameAssertions";
import { GameCommandError } from "../game/gameCommandError";
import { applyGameChanges, type GameRecords } from "../game/gameRecords";
import { readGame } from "../game/readGame";
import { type CommandContext, reviseRecord } from "../record/recordVersion";
import type { SyncRecord } from "../record/syncRecord";
import { formatTimestamp } from "../time/timestamp";
import { createNextEnd, findEndGroup, findUnplayedEndNumber, getEndRecord } from "./endRecords";
import type { EndScore } from "./endScore";

function assertEndIsNotOpen(records: GameRecords, endId: string): void {
  if (readGame(records).openEnd?.id === endId) {
    throw new GameCommandError("endIsOpen", `end ${endId} is open and cannot be corrected`);
  }
}

/**
 * Closes the open end and opens the next. `endId` is the open end that the user saw (null if the
 * game had none); any other value changes nothing, so a double tap scores once.
 */
export function scoreEnd(
  records: GameRecords,
  endId: string | null,
  { scorer, points }: EndScore,
  context: CommandContext,
): SyncRecord[] {
  assertCanScore(records.game, context);
  assertValidScore(records.game, { scorer, points });
  const openEndId = readGame(records).openEnd?.id ?? null;
  if (endId !== openEndId) return [];

  const closure = { scorer, points, closedAt: formatTimestamp(context.now) };
  const closedEnd = endId
    ? reviseRecord(getEndRecord(records, endId), closure, context)
    : { ...createNextEnd(records, context), ...closure };
  return [closedEnd, createNextEnd(applyGameChanges(records, [closedEnd]), context)];
}

export function updateEnd(
  records: GameRecords,
  endId: string,
  { scorer, points }: EndScore,
  context: CommandContext,
): SyncRecord[] {
  assertCanCorrect(records.game, context);
  assertValidScore(records.game, { scorer, points });
  assertEndIsNotOpen(records, endId);

  const end = getEndRecord(records, endId);
  return [reviseRecord(end, { scorer, points, closedAt: end.closedAt ?? end.startedAt }, context)];
}

/** Appends a scored end to a closed game, dated so that the game's duration does not change. */
export function addEnd(
  records: GameRecords,
  { scorer, points }: EndScore,
  context: CommandContext,
): SyncRecord[] {
  if (records.game.status === "live") {
    throw new GameCommandError("gameNotClosed", `game ${records.game.id} is live; use scoreEnd`);
  }
  assertValidScore(records.game, { scorer, points });

  const { lastActivityAt } = readGame(records);
  const end = createNextEnd(records, context);
  // The scoring device may have played on offline. Ends with one number merge instead of adding up.
  const number = findUnplayedEndNumber(records) ?? end.number;
  return [{ ...end, number, scorer, points, startedAt: lastActivityAt, closedAt: lastActivityAt }];
}

/** Deletes an end with its shots. Later ends are not rewritten; readers renumber them. */
export function deleteEnd(
  records: GameRecords,
  endId: string,
  context: CommandContext,
): SyncRecord[] {
  assertCanCorrect(records.game, context);
  assertEndIsNotOpen(records, endId);

  const ends = findEndGroup(records, endId);
  const shots = records.shots.filter(
    (shot) => !shot.deleted && ends.some((end) => end.id === shot.endId),
  );
  // An empty record under an added end stays, because its scoring device may have played it offline.
  const playedEnds = ends.filter(
    (end) => end.scorer !== null || shots.some((shot) => shot.endId === end.id),
  );
  return [...playedEnds, ...shots].map((record) =>
    reviseRecord(record, { deleted: true }, context),
  );
}
