import { addEnd, deleteEnd, scoreEnd, updateEnd } from "../end/endCommands";
import type { EndScore } from "../end/endScore";
import { saveGameDetails } from "../gameDetails/gameDetailsCommands";
import type { GameDetails } from "../gameDetails/gameDetailsRecord";
import type { CommandContext } from "../record/recordVersion";
import type { SyncRecord } from "../record/syncRecord";
import { addShot, deleteShot, logShot, updateShot } from "../shot/shotCommands";
import type { ShotInput } from "../shot/shotRecord";
import { GameCommandError } from "./gameCommandError";
import { deleteGame, finishGame, updateGameSetup } from "./gameLifecycleCommands";
import type { GameSetup } from "./gameRecord";
import type { GameRecords } from "./gameRecords";
import { undoLastAction } from "./undoLastAction";

/** Every change to an existing game. The watches implement all but the last three. */
export type GameCommand =
  | ({ type: "logShot" } & ShotInput)
  | ({ type: "scoreEnd"; endId: string | null } & EndScore)
  | { type: "undoLastAction" }
  | { type: "finishGame" }
  | ({ type: "addShot"; endId: string } & ShotInput)
  | ({ type: "updateShot"; shotId: string } & ShotInput)
  | { type: "deleteShot"; shotId: string }
  | ({ type: "updateEnd"; endId: string } & EndScore)
  | { type: "deleteEnd"; endId: string }
  | ({ type: "updateGameSetup" } & Partial<GameSetup>)
  | ({ type: "addEnd" } & EndScore)
  | { type: "saveGameDetails"; details: Partial<GameDetails> }
  | { type: "deleteGame" };

/** Returns the records that `command` changes, or throws a `GameCommandError`. */
export function runGameCommand(
  records: GameRecords,
  command: GameCommand,
  context: CommandContext,
): SyncRecord[] {
  if (records.game.deleted && command.type !== "deleteGame") {
    throw new GameCommandError("gameNotFound", `game ${records.game.id} is deleted`);
  }
  switch (command.type) {
    case "logShot":
      return logShot(records, command, context);
    case "scoreEnd":
      return scoreEnd(records, command.endId, command, context);
    case "undoLastAction":
      return undoLastAction(records, context);
    case "finishGame":
      return finishGame(records, context);
    case "addShot":
      return addShot(records, command.endId, command, context);
    case "updateShot":
      return updateShot(records, command.shotId, command, context);
    case "deleteShot":
      return deleteShot(records, command.shotId, context);
    case "addEnd":
      return addEnd(records, command, context);
    case "updateEnd":
      return updateEnd(records, command.endId, command, context);
    case "deleteEnd":
      return deleteEnd(records, command.endId, context);
    case "updateGameSetup":
      return updateGameSetup(records, command, context);
    case "saveGameDetails":
      return [saveGameDetails(records, command.details, context)];
    case "deleteGame":
      return deleteGame(records, context);
  }
}
