import type { Shooting } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";

type ShootingText = { percent: string; shots: string; accessibilityLabel: string };

/** Returns "72%", "10 shots" and, for a `split` of "Draws", the spoken "Draws: 72%, 10 shots". */
export function useShootingText(split: string, shooting: Shooting): ShootingText {
  const { t } = useTranslation("game");
  const percent = useFormatters().formatPercent(shooting.percent);
  const shots = t("shotCount", { count: shooting.shotCount });
  return {
    percent,
    shots,
    accessibilityLabel: t("shooting.splitLabel", { split, percent, shots }),
  };
}
