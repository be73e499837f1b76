import { findBestEnd, type Game, getClosedEnds } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import Star from "lucide-react-native/icons/star";

import { Card, Pill } from "../common";
import { MomentumChart } from "./MomentumChart";

export function MomentumCard({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const { formatOrdinal } = useFormatters();
  const bestEnd = findBestEnd(game);
  const bestEndLabel =
    bestEnd &&
    t("momentum.bestEnd", { points: bestEnd.points, end: formatOrdinal(bestEnd.number) });

  if (getClosedEnds(game).length === 0) return null;
  return (
    <Card
      title={t("momentum.title")}
      trailing={bestEndLabel && <Pill tone="accent" icon={Star} label={bestEndLabel} />}
    >
      <MomentumChart game={game} />
    </Card>
  );
}
