import type { GameRecords } from "../game/gameRecords";
import { type CommandContext, createRecordHeader } from "../record/recordVersion";
import {
  type GameDetails,
  type GameDetailsRecord,
  gameDetailsSchema,
  getGameDetailsId,
} from "./gameDetailsRecord";

/** Writes the given fields and keeps the stored value of each field that `changes` omits. */
export function saveGameDetails(
  { game, details }: GameRecords,
  changes: Partial<GameDetails>,
  context: CommandContext,
): GameDetailsRecord {
  return {
    ...createRecordHeader(getGameDetailsId(game.id), details, context),
    recordType: "gameDetails",
    gameId: game.id,
    ...gameDetailsSchema.parse({ ...details, ...changes }),
  };
}
