import { ActivityIndicator, Pressable } from "react-native";

import { type ColorName, useThemeColors } from "../../theme";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  primary: { className: "min-h-[52px] bg-primary px-4", color: "onPrimary" },
  secondary: { className: "min-h-[52px] border border-border bg-surface px-4", color: "text" },
  danger: { className: "min-h-[52px] bg-danger-tint px-4", color: "danger" },
  link: { className: "min-h-11 min-w-11", color: "accent" },
} satisfies Record<string, { className: string; color: ColorName }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className = "",
}: ButtonProps) {
  const colors = useThemeColors();
  const { className: variantClassName, color } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-60 ${variantClassName} ${isDisabled ? "opacity-40" : ""} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
