import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { HOUSE_COLORS, useThemeColors } from "../../theme";

/** In SVG units. The inner rings are larger than on the ice, so that each has room for dots. */
export const HOUSE_RADII = {
  button: 1.9,
  fourFoot: 3.35,
  eightFoot: 4.7,
  twelveFoot: 6,
  bounds: 7.2,
};

/** A square drawing of the house that fills its parent's width. `children` are SVG, centred on 0,0. */
export function HouseDrawing({ children }: { children?: ReactNode }) {
  const colors = useThemeColors();
  const { button, fourFoot, eightFoot, twelveFoot, bounds } = HOUSE_RADII;

  return (
    <View aria-hidden className="aspect-square w-full">
      <Svg width="100%" height="100%" viewBox={`${-bounds} ${-bounds} ${2 * bounds} ${2 * bounds}`}>
        <Circle r={twelveFoot} fill={HOUSE_COLORS.twelveFoot} />
        <Circle r={eightFoot} fill={HOUSE_COLORS.ice} />
        <Circle r={fourFoot} fill={HOUSE_COLORS.fourFoot} />
        <Circle r={button} fill={HOUSE_COLORS.ice} />
        <Path
          d={`M${-bounds} 0H${bounds}M0 ${-bounds}V${bounds}`}
          stroke={colors.textMuted}
          strokeOpacity={0.45}
          strokeWidth={0.05}
        />
        {children}
      </Svg>
    </View>
  );
}
