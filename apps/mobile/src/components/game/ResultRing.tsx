import { SHOT_POINTS, type ShotResult } from "@shotstone/domain";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useThemeColors } from "../../theme";
import { Text } from "../common";

/** Quarter arcs of radius 15, clockwise from the top. */
const ARC_PATHS = [
  "M1.5 -14.9A15 15 0 0 1 14.9 -1.5",
  "M14.9 1.5A15 15 0 0 1 1.5 14.9",
  "M-1.5 14.9A15 15 0 0 1 -14.9 1.5",
  "M-14.9 -1.5A15 15 0 0 1 -1.5 -14.9",
];

/** One arc is filled per point, so the rating reads without colour. */
export function ResultRing({ result, size = 34 }: { result: ShotResult; size?: number }) {
  const colors = useThemeColors();
  const points = SHOT_POINTS[result];

  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={size} height={size} viewBox="-17 -17 34 34">
        {ARC_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={index < points ? colors.us : colors.textMuted}
            strokeOpacity={index < points ? 1 : 0.25}
            strokeWidth={3.6}
          />
        ))}
      </Svg>
      <Text size={size * 0.42} weight="bold" allowFontScaling={false} className="absolute">
        {points}
      </Text>
    </View>
  );
}
