import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

type EmptyStateProps = {
  title: string;
  message?: string;
  icon?: IconComponent;
  illustration?: ReactNode;
  /** The buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-5 self-center px-3 py-8">
      {illustration}
      {icon && (
        <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-accent-tint">
          <Icon icon={icon} size={30} color="accent" />
        </View>
      )}
      <View className="w-full gap-1.5">
        <Text role="heading" variant="figure" weight="semibold" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children && <View className="w-full gap-3">{children}</View>}
    </View>
  );
}
