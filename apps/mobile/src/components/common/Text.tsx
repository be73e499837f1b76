import { useContext } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, PixelRatio } from "react-native";

import {
  type ColorName,
  FONT_FAMILIES,
  FontScaleLimit,
  type FontWeight,
  TEXT_VARIANTS,
  useThemeColors,
} from "../../theme";

const LARGE_TEXT_MIN_SIZE = 28;
const LARGE_TEXT_SCALE_LIMIT = 1.3;

type TextProps = NativeTextProps & {
  variant?: keyof typeof TEXT_VARIANTS;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  /** Overrides the variant's font size. */
  size?: number;
  /** Defaults to `textSecondary` for the secondary and caption variants, otherwise to `text`. */
  color?: ColorName;
};

export function Text({
  variant = "body",
  weight = TEXT_VARIANTS[variant].weight,
  size = TEXT_VARIANTS[variant].size,
  color = variant === "secondary" || variant === "caption" ? "textSecondary" : "text",
  className = "",
  style,
  ...textProps
}: TextProps) {
  const colors = useThemeColors();
  const scaleLimit = useContext(FontScaleLimit);
  const isLarge = size >= LARGE_TEXT_MIN_SIZE;
  // Android scales lineHeight past maxFontSizeMultiplier, so enlarged text uses the font's own.
  const lineHeight =
    PixelRatio.getFontScale() > 1 ? undefined : Math.round(size * (isLarge ? 1.15 : 1.3));

  return (
    <NativeText
      allowFontScaling={scaleLimit > 1}
      maxFontSizeMultiplier={isLarge ? Math.min(scaleLimit, LARGE_TEXT_SCALE_LIMIT) : scaleLimit}
      {...textProps}
      className={`min-w-0 ${className}`}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[weight],
          fontSize: size,
          fontVariant: ["tabular-nums"],
          includeFontPadding: false,
          lineHeight,
          // Both languages are left-to-right, even in a line that starts with a right-to-left name.
          writingDirection: "ltr",
        },
        style,
      ]}
    />
  );
}
