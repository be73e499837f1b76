import { addEnd } from "../end/endCommands";
import { createNextEnd } from "../end/endRecords";
import type { EndScore } from "../end/endScore";
import { saveGameDetails } from "../gameDetails/gameDetailsCommands";
import { EMPTY_GAME_DETAILS } from "../gameDetails/gameDetailsRecord";
import { type CommandContext, createRecordHeader } from "../record/recordVersion";
import type { SyncRecord } from "../record/syncRecord";
import { formatTimestamp } from "../time/timestamp";
import { assertCanCorrect, assertValidPlannedEnds } from "./gameAssertions";
import { GameCommandError } from "./gameCommandError";
import { getActivityState, hasRecordedPlay } from "./gameProgress";
import type { GameRecord, GameSetup } from "./gameRecord";
import { applyGameChanges, type GameRecords } from "./gameRecords";
import { readGame } from "./readGame";
import { createGameTombstone, isScoredOnOtherDevice, reviseGame } from "./reviseGame";

export type PastGameInput = GameSetup & { startedAt: string; ends: EndScore[] };

function createEmptyGame(
  { hammerFirstEnd, plannedEnds, gameFormat }: GameSetup,
  state: Pick<GameRecord, "status" | "startedAt" | "endedAt">,
  context: CommandContext,
): GameRecords {
  assertValidPlannedEnds(plannedEnds);
  const game: GameRecord = {
    ...createRecordHeader(context.createId(), null, context),
    recordType: "game",
    ...state,
    plannedEnds,
    hammerFirstEnd,
    gameFormat,
    scoringDeviceId: context.deviceId,
  };
  return { game, details: null, ends: [], shots: [] };
}

export function startGame(setup: GameSetup, context: CommandContext): GameRecords {
  const startedAt = formatTimestamp(context.now);
  const records = createEmptyGame(setup, { status: "live", startedAt, endedAt: null }, context);
  return { ...records, ends: [createNextEnd(records, context)] };
}

/** Creates a final game from its date and linescore. */
export function addPastGame(input: PastGameInput, context: CommandContext): GameRecords {
  const { startedAt } = input;
  let records = createEmptyGame(input, { status: "final", startedAt, endedAt: startedAt }, context);
  for (const score of input.ends) {
    records = applyGameChanges(records, addEnd(records, score, context));
  }
  return records;
}

export function updateGameSetup(
  { game }: GameRecords,
  changes: Partial<GameSetup>,
  context: CommandContext,
): SyncRecord[] {
  assertCanCorrect(game, context);
  const setup: GameSetup = {
    hammerFirstEnd: changes.hammerFirstEnd ?? game.hammerFirstEnd,
    plannedEnds: changes.plannedEnds ?? game.plannedEnds,
    gameFormat: changes.gameFormat ?? game.gameFormat,
  };
  assertValidPlannedEnds(setup.plannedEnds);
  return [reviseGame(game, setup, context)];
}

/** Closes a live game. An idle game ends at its last activity, and any device may close it. */
export function finishGame(records: GameRecords, context: CommandContext): SyncRecord[] {
  const game = readGame(records);
  if (game.status !== "live") return [];

  const isIdle = getActivityState(game, context.now) !== "active";
  if (!isIdle && isScoredOnOtherDevice(records.game, context)) {
    throw new GameCommandError(
      "gameNotIdle",
      `game ${game.id} was active at ${game.lastActivityAt} on device ${game.scoringDeviceId}`,
    );
  }

  const changes: Partial<GameRecord> = {
    status: hasRecordedPlay(game) ? "final" : "abandoned",
    endedAt: isIdle ? game.lastActivityAt : formatTimestamp(context.now),
  };
  return [reviseGame(records.game, changes, context)];
}

/** Ends and shots are kept, so a game that the scoring device later finishes comes back whole. */
export function deleteGame(records: GameRecords, context: CommandContext): SyncRecord[] {
  if (records.game.deleted) return [];
  return [
    createGameTombstone(records.game, context),
    { ...saveGameDetails(records, EMPTY_GAME_DETAILS, context), deleted: true },
  ];
}
