import type { GameRecords } from "../game/gameRecords";
import type { Side } from "../game/side";
import { isNewerVersion } from "../record/recordVersion";
import type { ShotRecord } from "../shot/shotRecord";
import { compareStrings } from "../text/compareStrings";
import type { EndRecord } from "./endRecord";
import { getNextHammer, type Scorer } from "./endScore";

/** An end as it is displayed. `number` and `hammer` are derived, not read from its record. */
export type End = {
  id: string;
  number: number;
  hammer: Side;
  /** Null for the open end, and for an end that has shots but was never scored. */
  scorer: Scorer | null;
  points: number;
  startedAt: string;
  closedAt: string | null;
  shots: ShotRecord[];
};

/** Groups by stored `number`: ends that two devices created with one number are one end. */
function groupEndsByNumber(ends: EndRecord[]): EndRecord[][] {
  const numbers = [...new Set(ends.map((end) => end.number))].sort((a, b) => a - b);
  return numbers.map((number) => ends.filter((end) => end.number === number));
}

/** Returns the newest scored record of `group`, or its newest record if none is scored. */
function selectEndRecord(group: EndRecord[]): EndRecord {
  const scoredEnds = group.filter((end) => end.scorer !== null);
  const candidates = scoredEnds.length > 0 ? scoredEnds : group;
  return candidates.reduce((newest, end) => (isNewerVersion(end, newest) ? end : newest));
}

function selectShots(shots: ShotRecord[], group: EndRecord[]): ShotRecord[] {
  return shots
    .filter((shot) => !shot.deleted && group.some((end) => end.id === shot.endId))
    .sort((a, b) => a.seq - b.seq || compareStrings(a.id, b.id));
}

export function readEnds({ game, ends, shots }: GameRecords): End[] {
  const groups = groupEndsByNumber(ends.filter((end) => !end.deleted));
  const visibleEnds: End[] = [];
  let hammer = game.hammerFirstEnd;

  for (const group of groups) {
    const { id, scorer, points, startedAt, closedAt } = selectEndRecord(group);
    const endShots = selectShots(shots, group);
    const isLastOfLiveGame = game.status === "live" && group === groups.at(-1);
    if (scorer === null && endShots.length === 0 && !isLastOfLiveGame) continue;

    const number = visibleEnds.length + 1;
    visibleEnds.push({ id, number, hammer, scorer, points, startedAt, closedAt, shots: endShots });
    hammer = getNextHammer(hammer, scorer, game.gameFormat);
  }
  return visibleEnds;
}
