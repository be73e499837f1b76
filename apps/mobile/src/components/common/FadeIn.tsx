import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedNumber } from "../../theme";

type FadeInProps = {
  /** The distance below its final position at which the content starts. */
  offsetY?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Fades its children in when it mounts. */
export function FadeIn({ offsetY = 0, style, children }: FadeInProps) {
  const progress = useAnimatedNumber(1, 0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
