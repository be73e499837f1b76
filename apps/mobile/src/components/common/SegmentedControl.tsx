import { Pressable, View } from "react-native";

import { FieldLabel } from "./FieldLabel";
import type { Option } from "./OptionSheet";
import { Text } from "./Text";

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
  return (
    <View className="gap-1.5">
      <FieldLabel label={label} />
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row rounded-button border border-border bg-surface p-0.5"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className={`min-h-11 flex-1 items-center justify-center rounded-tile p-1 active:opacity-60 ${isSelected ? "bg-primary" : "bg-surface"}`}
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
