import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { registerNativeStyles } from "../testing/registerNativeStyles";
import { ThemeScope } from ".";

// Tailwind also emits a class for each of these words in the source. No className contains them.
const NON_CLASS_WORDS = ["filter", "inline", "proportional-nums", "table", "tabular-nums"];

const rulesByClass = registerNativeStyles();

test("NativeWind supports every class on a phone", () => {
  const unsupportedClasses = Object.keys(rulesByClass).filter(
    (name) => rulesByClass[name].warnings && !NON_CLASS_WORDS.includes(name),
  );

  expect(unsupportedClasses).toEqual([]);
});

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
