import type { GameDetails, Profile } from "@shotstone/domain";
import type { TFunction } from "@shotstone/i18n";

export type HiddenNames = { isOpponentHidden: boolean; isPlayerNameHidden: boolean };

export type ImageNames = {
  player: string;
  /** Null is shown as "Us" beside a score. */
  team: string | null;
  club: string | null;
  /** Null is shown as "Them" beside a score. */
  opponent: string | null;
  event: string | null;
};

/**
 * Each switch also removes what would identify the hidden name: the event for an opponent, and for
 * the player the club and the team, since teams are named after their skip.
 */
export function removeHiddenNames(
  t: TFunction<"share">,
  { displayName, team, club, opponent, event }: Profile & Pick<GameDetails, "opponent" | "event">,
  { isOpponentHidden, isPlayerNameHidden }: HiddenNames,
): ImageNames {
  const playerNames = isPlayerNameHidden
    ? { player: t("image.player"), team: null, club: null }
    : { player: displayName ?? t("image.player"), team, club };
  const opponentNames = isOpponentHidden
    ? { opponent: t("image.opponent"), event: null }
    : { opponent, event };
  return { ...playerNames, ...opponentNames };
}
