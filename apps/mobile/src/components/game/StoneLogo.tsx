import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { STONE_COLORS } from "../../theme";

/** A stone seen from the side, shown beside the app's name. */
export function StoneLogo({ size = 20 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d="M8 9V6.5A2 2 0 0 1 10 4.5H17"
          fill="none"
          stroke={STONE_COLORS.cap}
          strokeWidth={2.4}
          strokeLinecap="round"
        />
        <Rect x={5.5} y={8} width={13} height={4} rx={1.5} fill={STONE_COLORS.cap} />
        <Rect x={1} y={10.5} width={22} height={10} rx={5} fill={STONE_COLORS.granite} />
        <Rect x={1} y={14.3} width={22} height={2.4} rx={0.6} fill={STONE_COLORS.band} />
      </Svg>
    </View>
  );
}
