import type { Theme } from "@react-navigation/native";
import { useMemo } from "react";

import { FONT_FAMILIES, useThemeColors, useThemeScheme } from "../theme";

const FONTS: Theme["fonts"] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: "normal" },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: "normal" },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: "normal" },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: "normal" },
};

export function useNavigationTheme(): Theme {
  const colors = useThemeColors();
  const scheme = useThemeScheme();

  return useMemo(
    () => ({
      dark: scheme === "dark",
      fonts: FONTS,
      colors: {
        primary: colors.text,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.live,
      },
    }),
    [colors, scheme],
  );
}
