import { Pressable } from "react-native";

import { Text } from "./Text";

type HeaderButtonProps = {
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
};

/** A text button for the native header, whose height does not follow the font scale. */
export function HeaderButton({
  label,
  onPress,
  isPrimary = false,
  isDisabled = false,
}: HeaderButtonProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 justify-center px-3 active:opacity-50 ${isDisabled ? "opacity-40" : ""}`}
    >
      <Text
        weight={isPrimary ? "semibold" : "regular"}
        color={isPrimary ? "accent" : "text"}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}
