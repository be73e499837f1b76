import type { Game } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";

import { useCurrentTime } from "./useCurrentTime";

/** The text of both clocks. It holds the ticking state, so that a tick renders nothing else. */
export function GameClocks({ game }: { game: Game }): string {
  const { t } = useTranslation("game");
  const { formatClock } = useFormatters();
  const now = useCurrentTime(1000);
  const endStartedAt = game.openEnd?.startedAt ?? game.lastActivityAt;

  return t("scoreboard.clocks", {
    gameClock: formatClock(now - Date.parse(game.startedAt)),
    endClock: formatClock(now - Date.parse(endStartedAt)),
  });
}
