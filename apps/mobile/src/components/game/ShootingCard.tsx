import { calculateShooting, type GameCounts, SHOT_CALLS, SHOT_TURNS } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Card, Text } from "../common";
import { ShootingRow } from "./ShootingRow";

const SPLITS = [...SHOT_CALLS, ...SHOT_TURNS];

export function ShootingCard({ counts }: { counts: GameCounts }) {
  const { t } = useTranslation("game");
  const { formatPercent } = useFormatters();
  const { shotCount, points, maxPoints, percent } = calculateShooting(counts);

  if (shotCount === 0) return null;
  return (
    <Card
      title={t("shooting.title")}
      subtitle={t("shooting.points", { points, maxPoints })}
      trailing={
        <View
          accessible
          role="img"
          aria-label={t("shooting.overallLabel", { percent: formatPercent(percent) })}
        >
          <Text variant="title">{formatPercent(percent)}</Text>
        </View>
      }
    >
      {SPLITS.map((split) => (
        <ShootingRow
          key={split}
          label={t(`shooting.split.${split}`)}
          shooting={calculateShooting(counts, split)}
        />
      ))}
    </Card>
  );
}
