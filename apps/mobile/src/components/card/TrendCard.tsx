import type { ShootingTrend } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { useState } from "react";
import { View } from "react-native";

import { Card, FadeIn, Text } from "../common";
import { TrendPlot } from "./TrendPlot";

const CHART_HEIGHT = 148;

/** Renders nothing until two games have shots. */
export function TrendCard({ trend: { points, gamesPerPoint } }: { trend: ShootingTrend }) {
  const { t } = useTranslation("card");
  const { formatMonthAndYear, formatPercent } = useFormatters();
  const [width, setWidth] = useState(0);
  const [firstPoint, ...laterPoints] = points;
  const lastPoint = laterPoints.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const percents = points.map((point) => point.percent);
  const summary = t("trend.summary", {
    start: formatMonthAndYear(firstPoint.startedAt),
    lowest: formatPercent(Math.min(...percents)),
    highest: formatPercent(Math.max(...percents)),
    latest: formatPercent(lastPoint.averagePercent),
  });
  const legend =
    gamesPerPoint === 1 ? t("trend.legend") : t("trend.groupedLegend", { gamesPerPoint });

  return (
    <Card title={t("trend.title")} trailing={<Text variant="caption">{legend}</Text>}>
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height: CHART_HEIGHT }}
      >
        {width > 0 && (
          <FadeIn key={summary} offsetY={6}>
            <TrendPlot points={points} width={width} height={CHART_HEIGHT} />
          </FadeIn>
        )}
      </View>
    </Card>
  );
}
