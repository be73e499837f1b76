import type { ComponentProps } from "react";

import { Text } from "../common";
import { toPoints } from "./imageSize";

const LINE_HEIGHT_RATIO = 1.26;

type ImageTextProps = Omit<ComponentProps<typeof Text>, "variant"> & {
  /** In the image's pixels. */
  size: number;
};

/** Text that ignores the system font scale and is cut at one line unless told otherwise. */
export function ImageText({ size, style, ...textProps }: ImageTextProps) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      size={toPoints(size)}
      style={[{ lineHeight: toPoints(Math.round(size * LINE_HEIGHT_RATIO)) }, style]}
      {...textProps}
    />
  );
}
