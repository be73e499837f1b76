import { Pressable } from "react-native";

import type { ColorName } from "../../theme";
import { Icon, type IconComponent } from "./Icon";

type IconButtonProps = {
  icon: IconComponent;
  /** The spoken label. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${isDisabled ? "opacity-40" : ""}`}
    >
      <Icon icon={icon} size={22} color={color} />
    </Pressable>
  );
}
