import { calculateMomentum, type Game, type MomentumPoint } from "@shotstone/domain";
import { type TFunction, useTranslation } from "@shotstone/i18n";
import { useState } from "react";
import { View } from "react-native";

import { FontScaleLimit } from "../../theme";
import { createLinearScale, FadeIn, Text } from "../common";
import { MomentumPlot, type PlottedPoint } from "./MomentumPlot";
import { calculateMomentumDomain, formatScoreDifference } from "./momentumScale";

const CHART_HEIGHT = 124;
const MAX_LABEL_COUNT = 11;
const LABEL_WIDTH = 32;
const LABEL_HEIGHT = 16;
const TOP_MARGIN = 22;
const BOTTOM_MARGIN = 26;

function describePoint(
  t: TFunction<"game">,
  { endNumber, scoreDifference }: MomentumPoint,
): string {
  if (scoreDifference === 0) return t("momentum.tied", { number: endNumber });
  return t(scoreDifference > 0 ? "momentum.ahead" : "momentum.behind", {
    number: endNumber,
    points: Math.abs(scoreDifference),
  });
}

/** The final margin, above both the last segment and the zero line, where the plot never passes. */
function MarginLabel({ points, zeroY }: { points: PlottedPoint[]; zeroY: number }) {
  const [previousPoint, point] = points.slice(-2);
  if (!previousPoint || !point || point.scoreDifference === 0) return null;

  const isAhead = point.scoreDifference > 0;
  return (
    <Text
      size={13}
      weight="bold"
      color={isAhead ? "accent" : "danger"}
      className="absolute text-center"
      style={{
        width: LABEL_WIDTH,
        left: point.x - LABEL_WIDTH / 2,
        top: Math.min(previousPoint.y, point.y, zeroY) - TOP_MARGIN,
      }}
    >
      {formatScoreDifference(point.scoreDifference)}
    </Text>
  );
}

export function MomentumChart({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const [width, setWidth] = useState(0);
  const momentum = calculateMomentum(game);
  const endCount = Math.max(game.ends.length, game.status === "live" ? game.plannedEnds : 1);
  const labelStep = Math.ceil(endCount / MAX_LABEL_COUNT);
  const endNumbers = Array.from(
    { length: Math.floor(endCount / labelStep) },
    (_, index) => (index + 1) * labelStep,
  );

  const scaleX = createLinearScale([0, endCount], [2, width - LABEL_WIDTH / 2]);
  const scaleY = createLinearScale(calculateMomentumDomain(momentum), [
    CHART_HEIGHT - BOTTOM_MARGIN,
    TOP_MARGIN,
  ]);
  const points = momentum.map((point) => ({
    ...point,
    x: scaleX(point.endNumber),
    y: scaleY(point.scoreDifference),
  }));
  const descriptions = momentum.slice(1).map((point) => describePoint(t, point));

  return (
    <View
      accessible
      role="img"
      aria-label={t("momentum.summary", { points: descriptions.join(" ") })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: CHART_HEIGHT }}
    >
      {width > 0 && (
        <FadeIn offsetY={6}>
          <MomentumPlot points={points} zeroY={scaleY(0)} width={width} height={CHART_HEIGHT} />
          <FontScaleLimit value={1}>
            {endNumbers.map((endNumber) => (
              <Text
                key={endNumber}
                variant="caption"
                className="absolute text-center"
                style={{
                  width: LABEL_WIDTH,
                  left: scaleX(endNumber) - LABEL_WIDTH / 2,
                  top: CHART_HEIGHT - LABEL_HEIGHT,
                }}
              >
                {endNumber}
              </Text>
            ))}
            <MarginLabel points={points} zeroY={scaleY(0)} />
          </FontScaleLimit>
        </FadeIn>
      )}
    </View>
  );
}
