const LIGHT_COLORS = {
  background: "#f5f5f4",
  surface: "#ffffff",
  surfaceSecondary: "#f5f5f4",
  border: "#e7e5e4",
  text: "#1c1917",
  textSecondary: "#57534e",
  /** Below 4.5:1 on some surfaces: for large figures and decoration only. */
  textMuted: "#8a837d",
  primary: "#1c1917",
  onPrimary: "#fafaf9",
  accent: "#b45309",
  accentTint: "#fef3c7",
  us: "#f59e0b",
  them: "#dc2626",
  win: "#fbbf24",
  onWin: "#1c1917",
  live: "#d42020",
  danger: "#c81e1e",
  dangerTint: "#fee8e8",
  scoreboard: "#1c1917",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: ThemeColors = {
  background: "#0c0a09",
  surface: "#1c1917",
  surfaceSecondary: "#292524",
  border: "#35302d",
  text: "#fafaf9",
  textSecondary: "#a8a29e",
  textMuted: "#8a837d",
  primary: "#fafaf9",
  onPrimary: "#1c1917",
  accent: "#fbbf24",
  accentTint: "#3b2a0c",
  us: "#fbbf24",
  them: "#f87171",
  win: "#fbbf24",
  onWin: "#1c1917",
  live: "#d42020",
  danger: "#f87171",
  dangerTint: "#3a1616",
  scoreboard: "#292524",
};

export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const HOUSE_COLORS = { twelveFoot: "#3b74b5", ice: "#f5f5f4", fourFoot: "#d94a43" };

export const STONE_COLORS = {
  band: "#78716c",
  granite: "#b5b0ab",
  cap: "#fbbf24",
  handle: "#b45309",
};

export const RADII = { scoreboard: "24px", card: "16px", button: "14px", tile: "12px" };

// Android ignores fontWeight for a font loaded at run time, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: "Outfit_400Regular",
  medium: "Outfit_500Medium",
  semibold: "Outfit_600SemiBold",
  bold: "Outfit_700Bold",
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  score: { size: 64, weight: "bold" },
  title: { size: 30, weight: "bold" },
  figure: { size: 22, weight: "bold" },
  heading: { size: 17, weight: "semibold" },
  body: { size: 16, weight: "regular" },
  secondary: { size: 14, weight: "regular" },
  caption: { size: 12, weight: "regular" },
} satisfies Record<string, { size: number; weight: FontWeight }>;

export const ANIMATION_DURATION_MS = 220;

/** Converts a token name to its Tailwind name: `surfaceSecondary` to `surface-secondary`. */
export function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
