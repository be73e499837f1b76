import type { GameFormat } from "../game/gameRecord";
import type { GameReferences } from "../gameDetails/resolveGameReferences";

/** The games that a card covers. A null field does not filter. */
export type CardFilter = GameReferences & { gameFormat: GameFormat | null };

export const ALL_TIME_FILTER: CardFilter = { seasonId: null, leagueId: null, gameFormat: null };
