import { calculateShooting } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";

import { describeRecord } from "../card/describeRecord";
import type { ImageContent } from "./imageContent";

/** Returns the preview's spoken label, which lists every name that the image shows. */
export function useImageDescription(content: ImageContent): string {
  const { t } = useTranslation(["card", "game", "share"]);
  const { formatPercent } = useFormatters();
  const { player, team, club, opponent, event } = content.names;

  const parts =
    content.type === "game"
      ? [
          `${team ?? t("game:side.us")} ${content.game.score.us}`,
          `${opponent ?? t("game:side.them")} ${content.game.score.them}`,
          event,
          club,
          player,
        ]
      : [
          player,
          team,
          club,
          content.period,
          formatPercent(calculateShooting(content.counts).percent),
          describeRecord(t, t("record.title"), content.counts),
        ];
  return t("share:preview", { description: parts.filter(Boolean).join(", ") });
}
