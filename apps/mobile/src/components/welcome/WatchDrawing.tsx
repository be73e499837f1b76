import { Circle, G, Path, Rect } from "react-native-svg";

import { useThemeColors } from "../../theme";
import { DrawingText } from "./DrawingText";

/** The SVG shapes of a watch on the shot logger's first step, 96 × 176 units around 0,0. */
export function WatchDrawing() {
  const colors = useThemeColors();
  return (
    <>
      <Path
        d="M-33 -52L-27 -78Q-25 -88 -15 -88H15Q25 -88 27 -78L33 -52V52L27 78Q25 88 15 88H-15Q-25 88 -27 78L-33 52Z"
        fill={colors.us}
      />
      <Rect x={46} y={-28} width={8} height={20} rx={3} fill={colors.textMuted} />
      <Rect
        x={-47}
        y={-56}
        width={94}
        height={112}
        rx={27}
        fill="black"
        stroke={colors.textMuted}
        strokeWidth={3}
      />
      <DrawingText text="5" x={-15} y={-27} fontSize={20} fill={colors.us} />
      <Rect x={-4} y={-35} width={8} height={2.5} rx={1} fill={colors.textSecondary} />
      <DrawingText text="3" x={15} y={-27} fontSize={20} fill={colors.text} />

      <Rect x={-38} y={-17} width={36} height={58} rx={12} fill={colors.us} />
      <Rect x={2} y={-17} width={36} height={58} rx={12} fill={colors.border} />
      <G fill="none" strokeWidth={2} strokeLinejoin="round">
        <Circle cx={-20} cy={12} r={10.5} stroke={colors.onWin} />
        <Circle cx={-20} cy={12} r={5.5} stroke={colors.onWin} />
        <Circle cx={-20} cy={12} r={1.8} fill={colors.onWin} />
        <Path d="M22 1L12 14H19L18 23L28 10H21Z" stroke={colors.text} />
      </G>
    </>
  );
}
