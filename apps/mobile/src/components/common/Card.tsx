import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

type CardProps = {
  title?: string;
  subtitle?: string;
  /** Rendered opposite `title`. */
  trailing?: ReactNode;
  children?: ReactNode;
  className?: string;
};

export function Card({ title, subtitle, trailing, children, className = "" }: CardProps) {
  return (
    <View className={`gap-3 rounded-card border border-border bg-surface p-4 ${className}`}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="shrink">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
          </View>
          {trailing}
        </View>
      )}
      {children}
    </View>
  );
}
