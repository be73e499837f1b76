import { type MomentumPoint, SIDES } from "@shotstone/domain";
import { area, line } from "d3-shape";
import { useId } from "react";
import Svg, { Circle, ClipPath, Defs, G, Line, Path, Rect } from "react-native-svg";

import { type ColorName, useThemeColors } from "../../theme";

function getMomentumColor(scoreDifference: number): ColorName {
  if (scoreDifference === 0) return "textSecondary";
  return scoreDifference > 0 ? "us" : "them";
}

export type PlottedPoint = MomentumPoint & { x: number; y: number };

type MomentumPlotProps = {
  points: PlottedPoint[];
  zeroY: number;
  width: number;
  height: number;
  /** Multiplies the rendered size, for the share image. */
  scale?: number;
};

/** Draws the line twice, clipped to amber above `zeroY` and to red below it. */
export function MomentumPlot({ points, zeroY, width, height, scale = 1 }: MomentumPlotProps) {
  const colors = useThemeColors();
  const clipId = useId();
  const coordinates = points.map(({ x, y }): [number, number] => [x, y]);
  const linePath = line()(coordinates) ?? "";
  const areaPath = area().y0(zeroY)(coordinates) ?? "";
  // Consecutive tied ends lie on the boundary of both clips, so they get a neutral line.
  const tiedPath = line().defined(([, y]) => y === zeroY)(coordinates) ?? "";

  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      <Defs>
        <ClipPath id={`${clipId}us`}>
          <Rect width={width} height={zeroY} />
        </ClipPath>
        <ClipPath id={`${clipId}them`}>
          <Rect y={zeroY} width={width} height={height - zeroY} />
        </ClipPath>
      </Defs>
      <Line x2={width} y1={zeroY} y2={zeroY} stroke={colors.textMuted} strokeOpacity={0.35} />
      {SIDES.map((side) => (
        <G key={side} clipPath={`url(#${clipId}${side})`}>
          <Path d={areaPath} fill={colors[side]} fillOpacity={0.18} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors[side]}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </G>
      ))}
      <Path d={tiedPath} fill="none" stroke={colors.textMuted} strokeWidth={3} />
      {points.slice(1).map(({ endNumber, scoreDifference, x, y }) => (
        <Circle
          key={endNumber}
          cx={x}
          cy={y}
          r={3.5}
          fill={colors.surface}
          stroke={colors[getMomentumColor(scoreDifference)]}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
