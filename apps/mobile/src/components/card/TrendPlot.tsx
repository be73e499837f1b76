import type { TrendPoint } from "@shotstone/domain";
import { useFormatters } from "@shotstone/i18n";
import { curveBasis, line } from "d3-shape";
import dayjs from "dayjs";
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";

import { FONT_FAMILIES, TEXT_VARIANTS, useThemeColors } from "../../theme";
import { createLinearScale } from "../common";
import { calculatePercentRange, selectDateLabels } from "./trendAxes";

const MARGINS = { top: 8, right: 6, bottom: 26, left: 42 };
const GRID_OVERHANG = 6;

type TrendPlotProps = { points: TrendPoint[]; width: number; height: number };

/** Points are evenly spaced, not placed by date, so that a summer leaves no gap. */
export function TrendPlot({ points, width, height }: TrendPlotProps) {
  const colors = useThemeColors();
  const { formatPercent, formatShortMonth } = useFormatters();
  const [min, max] = calculatePercentRange(points);
  const scaleX = createLinearScale([0, points.length - 1], [MARGINS.left, width - MARGINS.right]);
  const scaleY = createLinearScale([min, max], [height - MARGINS.bottom, MARGINS.top]);
  const plottedPoints = points.map((point, index) => ({ ...point, x: scaleX(index) }));

  const isMultiYear = dayjs(points.at(-1)?.startedAt).diff(points[0]?.startedAt, "year") > 0;
  const dateLabels = plottedPoints.map(({ startedAt, x }) => ({
    text: isMultiYear ? dayjs(startedAt).format("YYYY") : formatShortMonth(startedAt),
    x,
  }));
  const averagePath = line().curve(curveBasis)(
    plottedPoints.map(({ x, averagePercent }) => [x, scaleY(averagePercent)]),
  );
  const labelProps = {
    fill: colors.textSecondary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.caption.size,
  };

  return (
    <Svg width={width} height={height}>
      {[min, (min + max) / 2, max].map((percent) => (
        <G key={percent} transform={`translate(0 ${scaleY(percent)})`}>
          <Line x1={MARGINS.left - GRID_OVERHANG} x2={width} stroke={colors.border} />
          <SvgText {...labelProps} y={4}>
            {formatPercent(percent)}
          </SvgText>
        </G>
      ))}
      {selectDateLabels(dateLabels, width).map(({ text, x }) => (
        <SvgText key={x} {...labelProps} x={x} y={height - 4} textAnchor="middle">
          {text}
        </SvgText>
      ))}
      <G fill={colors.textMuted} fillOpacity={0.7}>
        {plottedPoints.map(({ x, percent }) => (
          <Circle key={x} cx={x} cy={scaleY(percent)} r={2.4} />
        ))}
      </G>
      <Path
        d={averagePath ?? ""}
        fill="none"
        stroke={colors.us}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
