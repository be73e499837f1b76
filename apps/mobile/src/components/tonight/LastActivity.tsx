import { type Game, HOUR_MS, MINUTE_MS } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";

import { Text } from "../common";
import { useCurrentTime } from "../game";

const DAY_MS = 24 * HOUR_MS;
const UPDATE_INTERVAL_MS = 10_000;

function getLastActivityType(game: Game): "shot" | "end" | "start" {
  if (game.shots.some((shot) => shot.loggedAt === game.lastActivityAt)) return "shot";
  return game.ends.length > 1 ? "end" : "start";
}

export function LastActivity({ game }: { game: Game }) {
  const { t } = useTranslation("tonight");
  const { formatDuration } = useFormatters();
  const ageMs = useCurrentTime(UPDATE_INTERVAL_MS) - Date.parse(game.lastActivityAt);

  function formatAge(): string {
    if (ageMs < MINUTE_MS) return t("activity.justNow");
    if (ageMs < DAY_MS) return t("activity.ago", { duration: formatDuration(ageMs) });
    return t("activity.daysAgo", { count: Math.floor(ageMs / DAY_MS) });
  }

  return (
    <Text variant="secondary" maxFontSizeMultiplier={1.3} className="shrink text-right">
      {t(`activity.${getLastActivityType(game)}`, { age: formatAge().replaceAll(" ", "\u00a0") })}
    </Text>
  );
}
