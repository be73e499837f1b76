import { useEffect } from "react";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "./tokens";

/** Returns a value that eases to `target`. Under Reduce Motion, `withTiming` jumps to it. */
export function useAnimatedNumber(target: number, initialValue = target): SharedValue<number> {
  const value = useSharedValue(initialValue);

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    value.set(withTiming(target, { duration: ANIMATION_DURATION_MS, easing }));
  }, [value, target]);

  return value;
}
