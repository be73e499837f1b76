import { findEndGroup } from "../end/endRecords";
import type { End } from "../end/readEnds";
import { type CommandContext, reviseRecord } from "../record/recordVersion";
import type { SyncRecord } from "../record/syncRecord";
import type { ShotRecord } from "../shot/shotRecord";
import { assertCanScore } from "./gameAssertions";
import type { GameRecords } from "./gameRecords";
import { type Game, readGame } from "./readGame";

export type UndoTarget = { type: "shot"; shot: ShotRecord } | { type: "end"; end: End };

/** Returns the shot that Undo last would remove, or else the end that it would reopen. */
export function getUndoTarget(game: Game): UndoTarget | null {
  const shot = game.openEnd?.shots.at(-1);
  if (shot) return { type: "shot", shot };

  const end = game.ends.filter(({ id }) => id !== game.openEnd?.id).at(-1);
  return end ? { type: "end", end } : null;
}

export function undoLastAction(records: GameRecords, context: CommandContext): SyncRecord[] {
  assertCanScore(records.game, context);
  const game = readGame(records);
  const target = getUndoTarget(game);
  if (!target) return [];
  if (target.type === "shot") return [reviseRecord(target.shot, { deleted: true }, context)];

  const endsToReopen = findEndGroup(records, target.end.id);
  const endsToDelete = game.openEnd ? findEndGroup(records, game.openEnd.id) : [];
  return [
    ...endsToDelete.map((end) => reviseRecord(end, { deleted: true }, context)),
    ...endsToReopen.map((end) =>
      reviseRecord(end, { scorer: null, points: 0, closedAt: null }, context),
    ),
  ];
}
