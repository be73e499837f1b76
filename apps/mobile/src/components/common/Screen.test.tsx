import { screen } from "@testing-library/react-native";

import { renderComponent } from "../../testing/renderComponent";
import { Screen } from "./Screen";
import { Text } from "./Text";

function buildScreen(contentKey) {
  return (
    <Screen contentKey={contentKey}>
      <Text>Offline</Text>
    </Screen>
  );
}

test("a new contentKey keeps the children mounted", () => {
  renderComponent(buildScreen("loading"));
  const child = screen.getByText("Offline");

  screen.rerender(buildScreen("loaded"));

  expect(child).toBeOnTheScreen();
});
