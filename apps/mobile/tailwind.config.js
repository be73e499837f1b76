const path = require("node:path");

const { COLORS, RADII, toKebabCase } = require("./src/theme/tokens.ts");

// ThemeScope sets these variables, so one class serves both colour schemes.
const semanticColors = Object.keys(COLORS.light)
  .map(toKebabCase)
  .map((name) => [name, `var(--color-${name})`]);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.tsx")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      ...Object.fromEntries(semanticColors),
      transparent: "transparent",
      black: "#000000",
      white: "#ffffff",
    },
    extend: { borderRadius: RADII },
  },
};
