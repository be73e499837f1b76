import { vars } from "nativewind";
import { createContext, useContext } from "react";
import { useColorScheme, View, type ViewProps } from "react-native";

import { COLORS, type ColorScheme, type ThemeColors, toKebabCase } from "./tokens";

const ColorSchemeContext = createContext<ColorScheme | null>(null);

function createColorVariables(colors: ThemeColors): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([name, value]) => [
    `--color-${toKebabCase(name)}`,
    value,
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLORS.light),
  dark: createColorVariables(COLORS.dark),
};

type ThemeScopeProps = Omit<ViewProps, "style"> & {
  /** Defaults to the scheme of the enclosing scope, or to the system's at the root. */
  scheme?: ColorScheme;
};

/** A view that sets the colour scheme of its descendants, for both classes and hooks. */
export function ThemeScope({ scheme, ...viewProps }: ThemeScopeProps) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const inheritedScheme = useContext(ColorSchemeContext);
  const resolvedScheme = scheme ?? inheritedScheme ?? systemScheme;

  return (
    <ColorSchemeContext value={resolvedScheme}>
      <View {...viewProps} style={COLOR_VARIABLES[resolvedScheme]} />
    </ColorSchemeContext>
  );
}

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext) ?? "light";
}

/** Returns the colour values, for props that take no class: SVG, icons and animated styles. */
export function useThemeColors(): ThemeColors {
  return COLORS[useThemeScheme()];
}
