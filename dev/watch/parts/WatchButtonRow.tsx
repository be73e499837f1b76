import type { ReactNode } from "react";
import { View } from "react-native";

type WatchButtonRowProps = {
  /** The row's share of the page's height. */
  flex?: number;
  children: ReactNode;
};

export function WatchButtonRow({ flex = 1, children }: WatchButtonRowProps) {
  return (
    <View className="flex-row gap-[5px]" style={{ flex }}>
      {children}
    </View>
  );
}
