import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, useContext } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./Text";
import { useRefreshControl } from "./useRefreshControl";
import { useScrollReset } from "./useScrollReset";

const WIDTH_CLASS_NAMES = { readable: "max-w-2xl", wide: "max-w-6xl" };

type ScreenProps = {
  /** The large title of a tab. A stack screen renders `StackHeader` instead. */
  title?: string;
  /** Rendered opposite `title`. */
  trailing?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  width?: keyof typeof WIDTH_CLASS_NAMES;
  /** Pads for the status bar, where no native header does. Defaults to true with `title`. */
  hasTopInset?: boolean;
  /** When false, the content fills the screen without padding, for a list that scrolls itself. */
  isScrollable?: boolean;
  /** Identifies the content. A new value scrolls to the top. */
  contentKey?: string;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
};

export function Screen({
  title,
  trailing,
  footer,
  width = "readable",
  hasTopInset = title !== undefined,
  isScrollable = true,
  contentKey,
  onRefresh,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useScrollReset(contentKey);
  const refreshControlProps = useRefreshControl(onRefresh);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const columnClassName = `w-full self-center ${WIDTH_CLASS_NAMES[width]}`;

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: hasTopInset ? insets.top : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {title !== undefined && (
        <View
          className={`min-h-16 flex-row items-center justify-between gap-3 pt-3 pr-4 pb-1 pl-5 ${columnClassName}`}
        >
          <Text role="heading" variant="title" className="shrink-0">
            {title}
          </Text>
          <View className="shrink flex-row items-center">{trailing}</View>
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: contentInset }}
          refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
        >
          <View className={`grow gap-3 px-4 pt-2 pb-4 ${columnClassName}`}>{children}</View>
        </ScrollView>
      ) : (
        <View className={`flex-1 ${columnClassName}`} style={{ paddingBottom: contentInset }}>
          {children}
        </View>
      )}
      {footer && (
        <View
          className={`gap-2 px-4 pt-2 ${columnClassName}`}
          style={{ paddingBottom: bottomInset + 12 }}
        >
          {footer}
        </View>
      )}
    </View>
  );
}
