import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedNumber, useThemeColors } from "../../theme";

type ProgressBarProps = {
  /** From 0 to 100. */
  percent: number;
  /** The spoken label. */
  label: string;
};

export function ProgressBar({ percent, label }: ProgressBarProps) {
  const colors = useThemeColors();
  const animatedPercent = useAnimatedNumber(percent, 0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <Animated.View
        style={[{ height: 8, borderRadius: 4, backgroundColor: colors.us }, fillStyle]}
      />
    </View>
  );
}
