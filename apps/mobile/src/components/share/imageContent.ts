import {
  EMPTY_GAME_DETAILS,
  type Game,
  type GameCounts,
  type GameSummary,
  getLocalDate,
  type Profile,
} from "@shotstone/domain";
import type { TFunction } from "@shotstone/i18n";

import type { PlayerCard } from "../../repositories/history/cardRepository";
import { joinLabels } from "../common";
import { type HiddenNames, type ImageNames, removeHiddenNames } from "./removeHiddenNames";

export type ShareSubject = { game: Game; profile: Profile } | { card: PlayerCard };

export type GameImageContent = { type: "game"; fileName: string; names: ImageNames; game: Game };

export type CardImageContent = {
  type: "card";
  fileName: string;
  names: ImageNames;
  period: string;
  counts: GameCounts;
  latestResults: Pick<GameSummary, "id" | "result">[];
};

/** All that an image may show. The name of a person, team, club or event is only ever in `names`. */
export type ImageContent = GameImageContent | CardImageContent;

export function buildImageContent(
  t: TFunction<["share", "game"]>,
  subject: ShareSubject,
  hiddenNames: HiddenNames,
): ImageContent {
  if ("game" in subject) {
    const { game, profile } = subject;
    return {
      type: "game",
      fileName: t("fileName.game", { date: getLocalDate(game.startedAt) }),
      names: removeHiddenNames(t, { ...profile, ...game.details }, hiddenNames),
      game: { ...game, details: EMPTY_GAME_DETAILS },
    };
  }

  const { profile, seasonName, leagueName, filter, counts, latestGames } = subject.card;
  const formatName = filter.gameFormat && t(`game:gameFormat.${filter.gameFormat}`);
  return {
    type: "card",
    fileName: t("fileName.card"),
    names: removeHiddenNames(t, { ...profile, opponent: null, event: null }, hiddenNames),
    period: joinLabels([seasonName ?? t("image.allTime"), leagueName, formatName]),
    counts,
    latestResults: latestGames.map(({ id, result }) => ({ id, result })),
  };
}
