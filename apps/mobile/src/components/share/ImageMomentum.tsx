import { calculateMomentum, type Game } from "@shotstone/domain";
import { View } from "react-native";

import { createLinearScale } from "../common";
import { calculateMomentumDomain, formatScoreDifference, MomentumPlot } from "../game";
import { calculateEndWidth, SIDE_COLUMN_WIDTH } from "./ImageLinescore";
import { ImageText } from "./ImageText";
import { CONTENT_WIDTH, toPoints } from "./imageSize";

const HEIGHT = 216;
const MARGIN = 28;

/** `MomentumPlot` sizes its strokes for a phone screen, a third as wide as the image. */
const PIXELS_PER_UNIT = 3;

/** The momentum chart, with each point under its end in the linescore, which serves as its axis. */
export function ImageMomentum({ game }: { game: Game }) {
  const momentum = calculateMomentum(game);
  const finalDifference = game.score.us - game.score.them;
  const endWidth = calculateEndWidth(game);
  const scaleY = createLinearScale(calculateMomentumDomain(momentum), [HEIGHT - MARGIN, MARGIN]);
  const points = momentum.map((point) => ({
    ...point,
    x: Math.max(0, SIDE_COLUMN_WIDTH + (point.endNumber - 0.5) * endWidth) / PIXELS_PER_UNIT,
    y: scaleY(point.scoreDifference) / PIXELS_PER_UNIT,
  }));
  const lastPointX = (points.at(-1)?.x ?? 0) * PIXELS_PER_UNIT;

  return (
    <View>
      <MomentumPlot
        points={points}
        zeroY={scaleY(0) / PIXELS_PER_UNIT}
        width={(CONTENT_WIDTH - SIDE_COLUMN_WIDTH) / PIXELS_PER_UNIT}
        height={HEIGHT / PIXELS_PER_UNIT}
        scale={toPoints(PIXELS_PER_UNIT)}
      />
      {finalDifference !== 0 && (
        <ImageText
          size={44}
          weight="bold"
          color={finalDifference > 0 ? "us" : "them"}
          className="absolute"
          style={{
            left: toPoints(lastPointX + MARGIN),
            top: toPoints(scaleY(finalDifference) - MARGIN),
          }}
        >
          {formatScoreDifference(finalDifference)}
        </ImageText>
      )}
    </View>
  );
}
