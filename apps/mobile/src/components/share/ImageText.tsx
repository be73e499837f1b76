import type { ComponentProps } from "react";

import { Text } from "../common";
import { toPoints } from "./imageSize";

const LINE_HEIGHT_RATIO = 1.26;
const MIN_FITTED_SIZE = 30;

type ImageTextProps = Omit<ComponentProps<typeof Text>, "variant" | "children"> & {
  /** In the image's pixels. */
  size: number;
  /** The character count that fits at `size`. Longer text shrinks to cover the same area. */
  fullSizeLength?: number;
  children: string | number;
};

/** Text that ignores the system font scale. It has one line unless `numberOfLines` is given. */
export function ImageText({
  size,
  fullSizeLength = Infinity,
  style,
  ...textProps
}: ImageTextProps) {
  // adjustsFontSizeToFit would choose a different size on each platform.
  const fittedSize = size * Math.sqrt(fullSizeLength / String(textProps.children).length);
  const fontSize = Math.min(size, Math.max(MIN_FITTED_SIZE, fittedSize));
  const lineHeight = toPoints(Math.round(fontSize * LINE_HEIGHT_RATIO));

  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      size={toPoints(fontSize)}
      style={[{ lineHeight, fontVariant: ["proportional-nums"] }, style]}
      {...textProps}
    />
  );
}
