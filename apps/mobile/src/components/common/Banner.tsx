import { Pressable, View } from "react-native";

import type { ColorName } from "../../theme";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const TONES = {
  warning: { className: "bg-accent-tint", color: "accent" },
  danger: { className: "bg-danger-tint", color: "danger" },
  neutral: { className: "border border-border bg-surface", color: "textSecondary" },
} satisfies Record<string, { className: string; color: ColorName }>;

type BannerProps = {
  message: string;
  icon?: IconComponent;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
};

export function Banner({ message, icon, tone = "warning", action }: BannerProps) {
  const { className, color } = TONES[tone];
  useAnnouncement(tone === "danger" ? message : undefined);
  return (
    <View className={`flex-row items-center gap-2.5 rounded-tile px-3.5 ${className}`}>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        role="alert"
        variant="secondary"
        weight="medium"
        color={color}
        className="flex-1 py-2.5"
      >
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] justify-center active:opacity-50"
        >
          <Text variant="secondary" weight="semibold" color="text" className="text-right">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
