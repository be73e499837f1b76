import type { Game } from "../game/readGame";
import type { Profile } from "../profile/profileRecords";
import type { GameSummary } from "../statistics/gameSummary";
import { getLocalDate } from "../time/timestamp";
import { type GameDetails, gameDetailsSchema } from "./gameDetailsRecord";

const DETAIL_FIELDS = gameDetailsSchema.keyof().options;

/** What the details form opens with. */
export type GameDetailsDraft = {
  values: GameDetails;
  /** The fields of `values` that were taken from the profile or from an earlier game. */
  prefilledFields: (keyof GameDetails)[];
  /** The user picked a season, or none. Creating one in the form can change the stored value. */
  isSeasonChosen?: boolean;
};

function findEarlierGameThatDay(game: Game, recentGames: GameSummary[]): GameSummary | undefined {
  return recentGames
    .filter(({ startedAt }) => startedAt < game.startedAt)
    .filter(({ startedAt }) => getLocalDate(startedAt) === getLocalDate(game.startedAt))
    .find(({ event, leagueId, position }) => event || leagueId || position);
}

/**
 * Prefills a game whose details were never saved. `game` already has its season by date, and
 * `recentGames` are ordered newest first.
 */
export function createGameDetailsDraft(
  game: Game,
  profile: Profile,
  recentGames: GameSummary[],
): GameDetailsDraft {
  if (game.hasDetails) return { values: game.details, prefilledFields: [] };

  const earlierGame = findEarlierGameThatDay(game, recentGames);
  const values = {
    ...game.details,
    club: earlierGame?.club ?? profile.club,
    team: earlierGame?.team ?? profile.team,
    event: earlierGame?.event ?? null,
    leagueId: earlierGame?.leagueId ?? null,
    position: earlierGame?.position ?? null,
  };
  return {
    values,
    prefilledFields: DETAIL_FIELDS.filter((field) => values[field] !== game.details[field]),
  };
}

/**
 * Returns the fields of `submitted` to write over `storedGame`, which another device may have
 * edited since `draft` was created: those the user edited, and prefilled ones that are still empty.
 */
export function selectDetailsChanges(
  draft: GameDetailsDraft,
  submitted: GameDetails,
  storedGame: Game,
): Partial<GameDetails> {
  if (!storedGame.hasDetails) return submitted;

  const changedFields = DETAIL_FIELDS.filter(
    (field) =>
      submitted[field] !== draft.values[field] ||
      (field === "seasonId" && draft.isSeasonChosen) ||
      (draft.prefilledFields.includes(field) && storedGame.details[field] === null),
  );
  return Object.fromEntries(changedFields.map((field) => [field, submitted[field]]));
}
