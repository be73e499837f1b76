import { execFileSync } from "node:child_process";
import path from "node:path";

import { cssInterop, StyleSheet } from "nativewind";
import { Pressable, View } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";

// Autoprefixer adds vendor properties beside the standard ones, which are supported.
const IGNORED_PROPERTY_PATTERNS = ["^--tw-", "^-moz-"];

/** Makes `View` and `Pressable` resolve classes as on a phone. Returns the rules by class name. */
export function registerNativeStyles() {
  const css = execFileSync("npx", ["tailwindcss", "--input", "global.css"], {
    cwd: path.join(__dirname, "../.."),
    env: { ...process.env, NATIVEWIND_OS: "native" },
    stdio: "pipe",
  });
  const styles = cssToReactNativeRuntime(css, {
    inlineRem: 16,
    ignorePropertyWarningRegex: IGNORED_PROPERTY_PATTERNS,
  });
  StyleSheet.registerCompiled(styles);
  cssInterop(View, { className: "style" });
  cssInterop(Pressable, { className: "style" });
  return styles.rules;
}
