import { screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";

import { renderComponent } from "../../testing/renderComponent";
import { ThemeScope } from "../../theme";
import { PickerChip } from ".";

const OPTIONS = [
  { value: null, label: "All results" },
  { value: "win", label: "Wins" },
];

function ResultPicker() {
  const [value, setValue] = useState(null);
  return <PickerChip label="Result" options={OPTIONS} value={value} onChange={setValue} />;
}

test("the chip shows the option chosen in its sheet", async () => {
  renderComponent(<ResultPicker />);
  await userEvent.press(screen.getByRole("button", { name: "Result: All results" }));

  await userEvent.press(screen.getByRole("radio", { name: "Wins" }));

  expect(screen.getByRole("button")).toHaveTextContent("Wins");
});

test("a sheet opened in a dark scope is dark", async () => {
  renderComponent(
    <ThemeScope scheme="dark">
      <ResultPicker />
    </ThemeScope>,
  );

  await userEvent.press(screen.getByRole("button", { name: "Result: All results" }));

  expect(screen.getByText("Wins")).toHaveStyle({ color: "#fafaf9" });
});
