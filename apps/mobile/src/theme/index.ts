export { FontScaleLimit, useFontScale } from "./FontScaleLimit";
export { LayoutFrame, TABLET_MIN_WIDTH, useIsTablet, useLayoutWidth } from "./LayoutFrame";
export { ThemeScope, useThemeColors, useThemeScheme } from "./ThemeScope";
export {
  ANIMATION_DURATION_MS,
  type ColorName,
  FONT_FAMILIES,
  type FontWeight,
  HOUSE_COLORS,
  STONE_COLORS,
  TEXT_VARIANTS,
} from "./tokens";
export { useAnimatedNumber } from "./useAnimatedNumber";
export { useAppFonts } from "./useAppFonts";
