import { Text } from "react-native-svg";

import { FONT_FAMILIES } from "../../theme";

type DrawingTextProps = { text: string; x: number; y: number; fontSize: number; fill: string };

/** SVG text that is centred on `x`. */
export function DrawingText({ text, ...textProps }: DrawingTextProps) {
  return (
    <Text fontFamily={FONT_FAMILIES.bold} textAnchor="middle" {...textProps}>
      {text}
    </Text>
  );
}
