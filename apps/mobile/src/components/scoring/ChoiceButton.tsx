import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Text } from "../common";

/** The labels are already large, and a greater scale would break them mid-word. */
export const MAX_CHOICE_FONT_SCALE = 1.3;

type ChoiceButtonProps = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** Rendered above the label. */
  graphic?: ReactNode;
  labelSize?: number;
  /** Makes the button a radio. */
  isSelected?: boolean;
  isDisabled?: boolean;
};

/** A large tile that takes an equal share of its row. */
export function ChoiceButton({
  label,
  onPress,
  accessibilityLabel = label,
  graphic,
  labelSize = 20,
  isSelected,
  isDisabled = false,
}: ChoiceButtonProps) {
  const colorClassName = isSelected ? "border-primary bg-primary" : "border-border bg-surface";

  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-1 flex-col-reverse items-center justify-center gap-2 rounded-card border px-1 py-2 active:opacity-60 ${colorClassName} ${isDisabled ? "opacity-40" : ""}`}
    >
      <Text
        size={labelSize}
        weight="semibold"
        color={isSelected ? "onPrimary" : "text"}
        maxFontSizeMultiplier={MAX_CHOICE_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
      {graphic}
    </Pressable>
  );
}
