import { FontScaleLimit, ThemeScope } from "@shotstone/mobile/src/theme";
import type { ReactNode } from "react";
import { View } from "react-native";

/** The watch's body, with `children` on its black display. */
export function WatchCase({ children }: { children: ReactNode }) {
  return (
    <ThemeScope scheme="dark" role="region" aria-label="Watch" className="self-center">
      <View className="absolute top-[76px] -right-2.5 h-14 w-5 rounded-md bg-border" />
      <View className="absolute top-[164px] -right-1 h-20 w-3 rounded-md bg-border" />
      <View className="rounded-[60px] bg-surface-secondary p-3.5">
        <View className="h-[304px] w-[248px] overflow-hidden rounded-[46px] bg-black px-2.5 pt-1.5 pb-2.5">
          <FontScaleLimit value={1}>{children}</FontScaleLimit>
        </View>
      </View>
    </ThemeScope>
  );
}
