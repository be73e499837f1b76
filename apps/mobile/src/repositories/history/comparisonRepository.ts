import type { GameCounts, GameDetails } from "@shotstone/domain";

import type { LocalStore } from "../store/localStore";
import { sumGames } from "./gameSummaryRepository";

export type ComparisonKeys = Pick<GameDetails, "seasonId" | "opponent">;

/** Totals over final games. A total is null when the game has no season or no opponent. */
export type ComparisonTotals = { season: GameCounts | null; opponent: GameCounts | null };

export async function getComparisonTotals(
  store: LocalStore,
  { seasonId, opponent }: ComparisonKeys,
): Promise<ComparisonTotals> {
  return {
    season: seasonId === null ? null : await sumGames(store, { seasonId }),
    opponent: opponent === null ? null : await sumGames(store, { opponent }),
  };
}
