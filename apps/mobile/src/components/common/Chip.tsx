import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedNumber, useThemeColors } from "../../theme";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

type ChipProps = {
  label: string;
  onPress: () => void;
  isActive?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isActive = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const colors = useThemeColors();
  const fillOpacity = useAnimatedNumber(isActive ? 1 : 0);
  const fillStyle = useAnimatedStyle(() => ({ opacity: fillOpacity.get() }));
  const color = isActive ? "onPrimary" : "text";

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 max-w-60 shrink justify-center active:opacity-60"
    >
      <View className="min-h-9 min-w-11 flex-row items-center justify-center gap-1 overflow-hidden rounded-full border border-border bg-surface px-3">
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.primary }, fillStyle]}
        />
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text
          variant="secondary"
          weight="medium"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}
