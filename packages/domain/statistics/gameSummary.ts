import { getFinishedAt } from "../game/gameProgress";
import type { Game } from "../game/readGame";
import { type GameResult, getGameResult } from "../game/side";
import type { GameDetails } from "../gameDetails/gameDetailsRecord";
import type { GameCounts } from "./gameCounts";
import { summarizeGame } from "./summarizeGame";

/** All that lists and statistics need of a game, without its ends and shots. */
export type GameSummary = GameCounts &
  Pick<Game, "id" | "status" | "startedAt" | "scoringDeviceId" | "gameFormat" | "hammerFirstEnd"> &
  Omit<GameDetails, "sheet" | "notes"> & {
    /** For a live game, the result as it stands. */
    result: GameResult;
    /** For a live game, its last activity. */
    finishedAt: string;
  };

export function buildGameSummary(game: Game): GameSummary {
  const { id, status, startedAt, scoringDeviceId, gameFormat, hammerFirstEnd } = game;
  const { sheet: _sheet, notes: _notes, ...details } = game.details;
  return {
    id,
    status,
    result: getGameResult(game.score),
    startedAt,
    finishedAt: getFinishedAt(game),
    scoringDeviceId,
    gameFormat,
    hammerFirstEnd,
    ...details,
    ...summarizeGame(game),
  };
}
