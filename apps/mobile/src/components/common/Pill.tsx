import { View } from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

type PillProps = { label: string; icon?: IconComponent; tone?: "accent" | "neutral" };

/** A small label that is not interactive. */
export function Pill({ label, icon, tone = "neutral" }: PillProps) {
  const color = tone === "accent" ? "accent" : "textSecondary";
  return (
    <View
      className={`shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${tone === "accent" ? "bg-accent-tint" : "bg-surface-secondary"}`}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="caption" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
