import { GameCommandError } from "../game/gameCommandError";
import { getCurrentHammer } from "../game/gameProgress";
import type { GameRecords } from "../game/gameRecords";
import { readGame } from "../game/readGame";
import { type CommandContext, createRecordHeader } from "../record/recordVersion";
import { formatTimestamp } from "../time/timestamp";
import type { EndRecord } from "./endRecord";

/** Creates the next unscored end. A deleted end keeps its number if it was scored. */
export function createNextEnd(records: GameRecords, context: CommandContext): EndRecord {
  const numberedEnds = records.ends.filter((end) => !end.deleted || end.scorer !== null);
  return {
    ...createRecordHeader(context.createId(), null, context),
    recordType: "end",
    gameId: records.game.id,
    number: Math.max(0, ...numberedEnds.map((end) => end.number)) + 1,
    scorer: null,
    points: 0,
    hammer: getCurrentHammer(readGame(records)),
    startedAt: formatTimestamp(context.now),
    closedAt: null,
  };
}

/** Returns the stored number of the empty end that was open when the game was closed, if any. */
export function findUnplayedEndNumber(records: GameRecords): number | null {
  const ends = records.ends.filter((end) => !end.deleted);
  if (ends.length === 0) return null;

  const lastNumber = Math.max(...ends.map((end) => end.number));
  const lastDisplayedId = readGame(records).ends.at(-1)?.id;
  const isDisplayed = ends.some((end) => end.id === lastDisplayedId && end.number === lastNumber);
  return isDisplayed ? null : lastNumber;
}

export function getEndRecord(records: GameRecords, endId: string): EndRecord {
  const record = records.ends.find((end) => end.id === endId && !end.deleted);
  if (!record) {
    throw new GameCommandError("endNotFound", `game ${records.game.id} has no end ${endId}`);
  }
  return record;
}

/** Returns every record that is displayed as the end `endId`, or none if that end is deleted. */
export function findEndGroup(records: GameRecords, endId: string): EndRecord[] {
  const ends = records.ends.filter((end) => !end.deleted);
  const number = ends.find((end) => end.id === endId)?.number;
  return ends.filter((end) => end.number === number);
}
