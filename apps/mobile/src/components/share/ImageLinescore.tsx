import { buildLinescore, type Game, type LinescoreCell, SIDES, type Side } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { ImageDivider } from "./ImageDivider";
import { ImageText } from "./ImageText";
import { CONTENT_WIDTH, toPoints } from "./imageSize";

/** The width of the side labels and of the totals, in the image's pixels. */
export const SIDE_COLUMN_WIDTH = 108;

const SIDE_COLUMN_STYLE = { width: toPoints(SIDE_COLUMN_WIDTH) };

/** An image cannot scroll, so its ends narrow until they all fit. */
export function calculateEndWidth(game: Game): number {
  return (CONTENT_WIDTH - 2 * SIDE_COLUMN_WIDTH) / buildLinescore(game).length;
}

function EndCell({ cell, side, fontSize }: { cell: LinescoreCell; side: Side; fontSize: number }) {
  const stealClassName = side === "us" ? "bg-us" : "bg-them";
  const pointsColor = cell.points > 0 ? "text" : "textSecondary";
  const dotSize = toPoints(fontSize * 0.25);

  return (
    <View className="flex-1 items-center justify-center self-stretch">
      <View
        className={`items-center ${cell.isSteal ? stealClassName : ""}`}
        style={{ width: toPoints(fontSize * 1.15), borderRadius: toPoints(fontSize * 0.3) }}
      >
        <ImageText
          size={fontSize}
          weight={cell.points > 0 ? "semibold" : "regular"}
          color={cell.isSteal ? "onWin" : pointsColor}
        >
          {cell.text}
        </ImageText>
      </View>
      {cell.hasHammer && (
        <View
          className="absolute rounded-full bg-text"
          style={{ bottom: toPoints(10), width: dotSize, height: dotSize }}
        />
      )}
    </View>
  );
}

export function ImageLinescore({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const columns = buildLinescore(game);
  const fontSize = Math.min(56, calculateEndWidth(game) * 0.8);
  const headingSize = Math.min(34, fontSize * 0.7);

  return (
    <View>
      <View
        className="flex-row items-center"
        style={{ height: toPoints(60), paddingLeft: toPoints(SIDE_COLUMN_WIDTH) }}
      >
        {columns.map(({ endNumber }) => (
          <ImageText
            key={endNumber}
            size={headingSize}
            color="textSecondary"
            className="flex-1 text-center"
          >
            {endNumber}
          </ImageText>
        ))}
        <ImageText
          size={headingSize}
          color="textSecondary"
          className="text-center"
          style={SIDE_COLUMN_STYLE}
        >
          {t("linescore.total")}
        </ImageText>
      </View>
      {SIDES.map((side) => (
        <View key={side}>
          <ImageDivider />
          <View className="flex-row items-center" style={{ height: toPoints(116) }}>
            <ImageText size={36} weight="semibold" color={side} style={SIDE_COLUMN_STYLE}>
              {t(`side.${side}`)}
            </ImageText>
            {columns.map((column) => (
              <EndCell key={column.endNumber} cell={column[side]} side={side} fontSize={fontSize} />
            ))}
            <ImageText
              size={60}
              weight="bold"
              color={side}
              className="text-center"
              style={SIDE_COLUMN_STYLE}
            >
              {game.score[side]}
            </ImageText>
          </View>
        </View>
      ))}
    </View>
  );
}
