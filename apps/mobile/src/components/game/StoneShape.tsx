import { Circle, Path } from "react-native-svg";

import { STONE_COLORS } from "../../theme";

/** The SVG shapes of a stone seen from above, with radius 10 around 0,0. */
export function StoneShape() {
  return (
    <>
      <Circle r={10} fill={STONE_COLORS.band} />
      <Circle r={8.8} fill={STONE_COLORS.granite} />
      <Circle r={6.2} fill={STONE_COLORS.cap} />
      <Path
        d="M-2.6 2.6L2.6 -2.6"
        stroke={STONE_COLORS.handle}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
    </>
  );
}
