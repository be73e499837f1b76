import { createContext, type ReactNode, useContext, useState } from "react";
import { View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

export const TABLET_MIN_WIDTH = 768;

const LayoutWidthContext = createContext<number | null>(null);

/** Fills its parent, and makes its descendants lay out for its width: the app's or a pane's. */
export function LayoutFrame({ children }: { children: ReactNode }) {
  const [width, setWidth] = useState<number | null>(null);

  return (
    <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <LayoutWidthContext value={width}>{children}</LayoutWidthContext>
    </View>
  );
}

/** Returns the width of the nearest `LayoutFrame`, or the safe area's until that is measured. */
export function useLayoutWidth(): number {
  const frame = useSafeAreaFrame();
  return useContext(LayoutWidthContext) || frame.width;
}

export function useIsTablet(): boolean {
  return useLayoutWidth() >= TABLET_MIN_WIDTH;
}
