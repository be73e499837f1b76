import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { ColorName } from "../../theme";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Truncates `title` and `subtitle`, each at this many lines. */
  numberOfLines?: number;
  icon?: IconComponent;
  iconColor?: ColorName;
  /** Secondary text before `trailing`. */
  value?: string;
  /** Defaults to a chevron with `onPress`. It may hold a control only without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  numberOfLines,
  icon,
  iconColor,
  value,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={18} />,
  isDisabled = false,
  accessibilityLabel,
}: ListRowProps) {
  const content = (
    <View className="min-h-[54px] flex-row items-center gap-3 px-4">
      {icon && <Icon icon={icon} color={iconColor} />}
      <View className="flex-1 py-2.5">
        <Text weight="medium" numberOfLines={numberOfLines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textSecondary" numberOfLines={1} className="max-w-[55%]">
          {value}
        </Text>
      )}
      {trailing}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`active:bg-surface-secondary ${isDisabled ? "opacity-40" : ""}`}
    >
      {content}
    </Pressable>
  );
}
