import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { useFontScale, useIsTablet } from "../../theme";
import { Screen } from "../common";

/** Above this font scale, pinned actions would cover most of a phone's screen. */
const MAX_PINNED_FONT_SCALE = 1.3;

type IntroLayoutProps = { hero: ReactNode; actions: ReactNode; children: ReactNode };

/** The layout of the screens that come before the tabs. */
export function IntroLayout({ hero, actions, children }: IntroLayoutProps) {
  const { width, height } = useWindowDimensions();
  const isSideBySide = useIsTablet() && width > height;
  const areActionsPinned = useFontScale() <= MAX_PINNED_FONT_SCALE;

  if (isSideBySide) {
    return (
      <Screen hasTopInset width="wide">
        <View className="w-full max-w-5xl grow flex-row items-center gap-10 self-center p-4">
          <View className="flex-1">{hero}</View>
          <View className="max-w-md flex-1 gap-7">
            {/* As direct children, views with `grow` would stretch this column on a device. */}
            <View className="gap-7">{children}</View>
            <View className="gap-2">{actions}</View>
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen hasTopInset footer={areActionsPinned && actions}>
      <View className="grow gap-4 pt-2">
        {hero}
        {children}
      </View>
      {!areActionsPinned && actions}
    </Screen>
  );
}
