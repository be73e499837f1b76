import {
  applyGameChanges,
  type EndScore,
  flattenGameRecords,
  type GameCommand,
  type GameDetails,
  type GameSetup,
  MINUTE_MS,
  runGameCommand,
  type ShotInput,
  type SyncRecord,
  startGame,
} from "@shotstone/domain";

import type { Random } from "./random";

export const SAMPLE_WATCH_ID = "5a3d1e00-0000-4000-8000-000000000001";
export const SAMPLE_ACTION_INTERVAL_MS = 4.7 * MINUTE_MS;

export type EndScript = { shots: ShotInput[]; score: EndScore | null };

export type GameScript = GameSetup & {
  startTime: number;
  ends: EndScript[];
  details: Partial<GameDetails> | null;
  isLive?: boolean;
};

/** Returns the records that a watch would hold after playing `script`. */
export function playSampleGame(script: GameScript, random: Random): SyncRecord[] {
  const context = { now: script.startTime, deviceId: SAMPLE_WATCH_ID, createId: random.createId };
  let records = startGame(script, context);

  function runCommand(command: GameCommand, delayMs: number): void {
    context.now += delayMs;
    records = applyGameChanges(records, runGameCommand(records, command, context));
  }

  for (const { shots, score } of script.ends) {
    // An end takes three intervals, however many stones the player throws in it.
    const shotDelayMs = Math.round((2 * SAMPLE_ACTION_INTERVAL_MS) / Math.max(2, shots.length));
    for (const shot of shots) runCommand({ type: "logShot", ...shot }, shotDelayMs);

    const endId = records.ends.at(-1)?.id ?? null;
    if (score) runCommand({ type: "scoreEnd", endId, ...score }, SAMPLE_ACTION_INTERVAL_MS);
  }
  if (!script.isLive) runCommand({ type: "finishGame" }, MINUTE_MS);
  if (script.details) runCommand({ type: "saveGameDetails", details: script.details }, 0);
  return flattenGameRecords(records);
}
