import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

/** A row of `Screen` panes. It pads for the side insets once, where each pane would pad for both. */
export function SplitView({ children }: { children: ReactNode }) {
  const { left, right, top, bottom } = useSafeAreaInsets();

  return (
    <View
      className="flex-1 flex-row bg-background"
      style={{ paddingLeft: left, paddingRight: right }}
    >
      <SafeAreaInsetsContext value={{ left: 0, right: 0, top, bottom }}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
