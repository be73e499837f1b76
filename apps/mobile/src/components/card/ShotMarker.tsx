import type { ShotCall } from "@shotstone/domain";
import Svg, { Circle, Path } from "react-native-svg";

import { HOUSE_COLORS, useThemeColors } from "../../theme";
import { DOT_DIAMETER } from "./houseLayout";

const STROKE_WIDTH = DOT_DIAMETER * 0.1;
const CIRCLE_RADIUS = DOT_DIAMETER * 0.36;
const DIAMOND_RADIUS = (DOT_DIAMETER - STROKE_WIDTH) / 2;

/** An SVG circle for a draw or diamond for a hit, within `DOT_DIAMETER` and outlined for contrast. */
export function ShotMarker({ call, x, y }: { call: ShotCall; x: number; y: number }) {
  const colors = useThemeColors();

  if (call === "draw") {
    return (
      <Circle
        cx={x}
        cy={y}
        r={CIRCLE_RADIUS}
        fill={colors.win}
        stroke={colors.onWin}
        strokeWidth={STROKE_WIDTH}
      />
    );
  }
  const radius = DIAMOND_RADIUS;
  return (
    <Path
      d={`M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}Z`}
      fill={colors.onWin}
      stroke={HOUSE_COLORS.ice}
      strokeWidth={STROKE_WIDTH}
      strokeLinejoin="round"
    />
  );
}

/** One marker on its own, as the house's legend. */
export function ShotMarkerIcon({ call, size }: { call: ShotCall; size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${DOT_DIAMETER} ${DOT_DIAMETER}`}>
      <ShotMarker call={call} x={DOT_DIAMETER / 2} y={DOT_DIAMETER / 2} />
    </Svg>
  );
}
