import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

type SectionHeaderProps = { title: string; trailing?: ReactNode };

export function SectionHeader({ title, trailing }: SectionHeaderProps) {
  return (
    <View className="flex-row items-center justify-between gap-3 px-1 pt-2">
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        className="shrink uppercase tracking-[0.8px]"
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}
