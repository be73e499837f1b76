import { View } from "react-native";

import { Text } from "../common";

/** A longer value, such as a lifetime's record, needs smaller type to fit at 320 pt. */
const MAX_FULL_SIZE_LENGTH = 8;

type FigureTileProps = { label: string; value: string; detail: string; accessibilityLabel: string };

/** One of a row of equally wide figures. */
export function FigureTile({ label, value, detail, accessibilityLabel }: FigureTileProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="flex-1 items-center rounded-tile bg-surface-secondary px-0.5 py-2.5"
    >
      <Text variant="secondary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <Text
        variant="figure"
        size={value.length > MAX_FULL_SIZE_LENGTH ? 17 : 22}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="caption" className="text-center">
        {detail}
      </Text>
    </View>
  );
}
