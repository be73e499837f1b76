import { screen } from "@testing-library/react-native";

import { renderComponent } from "../../testing/renderComponent";
import { TextField } from ".";

test("the counter is hidden far from the limit", () => {
  renderComponent(<TextField label="Opponent" value={"a".repeat(59)} lengthLimit={80} />);

  expect(screen.queryByText(/character/)).toBeNull();
});

test.each([
  [60, "20 characters left"],
  [79, "1 character left"],
  [83, "3 characters too many"],
])("a value of length %i shows %j", (length, expectedText) => {
  renderComponent(<TextField label="Opponent" value={"a".repeat(length)} lengthLimit={80} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
