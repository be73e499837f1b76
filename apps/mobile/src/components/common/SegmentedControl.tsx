import { Pressable, View } from "react-native";

import { FieldLabel } from "./FieldLabel";
import type { Option } from "./OptionSheet";
import { Text } from "./Text";

/** With more options, each segment is sized by its label so that the longest one fits. */
const MAX_EQUAL_WIDTH_OPTIONS = 3;

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const widthClassName = options.length > MAX_EQUAL_WIDTH_OPTIONS ? "shrink grow" : "flex-1";
  const unselectedClassName = value === null ? "bg-surface-secondary" : "bg-surface";

  return (
    <View className="gap-1.5">
      <FieldLabel label={label} />
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row gap-0.5 rounded-button border border-border bg-surface p-0.5"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className={`min-h-11 items-center justify-center rounded-tile p-1 active:opacity-60 ${widthClassName} ${isSelected ? "bg-primary" : unselectedClassName}`}
            >
              <Text
                size={15}
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "onPrimary" : "text"}
                className="text-center"
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
