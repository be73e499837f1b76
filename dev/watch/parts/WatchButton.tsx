import { Icon, type IconComponent, Text } from "@shotstone/mobile/src/components/common";
import type { ColorName } from "@shotstone/mobile/src/theme";
import { Pressable } from "react-native";

const VARIANTS = {
  primary: { className: "bg-accent", color: "onPrimary" },
  secondary: { className: "bg-surface-secondary", color: "text" },
  danger: { className: "bg-danger-tint", color: "danger" },
} satisfies Record<string, { className: string; color: ColorName }>;

type WatchButtonProps = {
  label?: string;
  spokenLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** The font size of the label. */
  size?: number;
  isDisabled?: boolean;
  /** Replaces the default shape, a tile that shares its row or column. */
  className?: string;
};

export function WatchButton({
  label,
  spokenLabel = label,
  onPress,
  variant = "secondary",
  icon,
  size = 21,
  isDisabled = false,
  className = "flex-1 rounded-[18px]",
}: WatchButtonProps) {
  const { className: variantClassName, color } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 items-center justify-center gap-1 active:opacity-60 ${variantClassName} ${isDisabled ? "opacity-40" : ""} ${className}`}
    >
      {icon && <Icon icon={icon} size={label ? size * 1.8 : size} color={color} />}
      {label !== undefined && (
        <Text size={size} weight="semibold" color={color}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
