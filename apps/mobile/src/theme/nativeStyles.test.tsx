import { execFileSync } from "node:child_process";
import path from "node:path";

import { render, screen } from "@testing-library/react-native";
import { cssInterop, StyleSheet } from "nativewind";
import { View } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";

import { ThemeScope } from ".";

// A browser resolves CSS variables itself. On a phone NativeWind does, from these compiled styles.
function compileNativeStyles() {
  const css = execFileSync("npx", ["tailwindcss", "--input", "global.css"], {
    cwd: path.join(__dirname, "../.."),
    env: { ...process.env, NATIVEWIND_OS: "native" },
    stdio: "pipe",
  });
  return cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ["^--tw-"] });
}

StyleSheet.registerCompiled(compileNativeStyles());
cssInterop(View, { className: "style" });

test.each([
  ["light", "#ffffff"],
  ["dark", "#1c1917"],
])("bg-surface in a nested %s scope resolves to %s", (scheme, expectedColor) => {
  render(
    <ThemeScope>
      <ThemeScope scheme={scheme}>
        <View testID="card" className="bg-surface" />
      </ThemeScope>
    </ThemeScope>,
  );

  expect(screen.getByTestId("card")).toHaveStyle({ backgroundColor: expectedColor });
});
