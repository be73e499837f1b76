import { act, fireEvent, screen } from "@testing-library/react-native";

import { registerNativeStyles } from "../../testing/registerNativeStyles";
import { renderComponent } from "../../testing/renderComponent";
import { Button, DoubleTapGuard } from ".";

registerNativeStyles();
jest.useFakeTimers();

function buildGuardedButton(onPress, contentKey) {
  return (
    <DoubleTapGuard contentKey={contentKey}>
      <Button label="Undo" onPress={onPress} />
    </DoubleTapGuard>
  );
}

test.each([
  [299, 0],
  [300, 1],
])("a tap %i ms after the controls appear causes %i presses", (delayMs, expectedPressCount) => {
  const onPress = jest.fn();
  renderComponent(buildGuardedButton(onPress));
  act(() => jest.advanceTimersByTime(delayMs));

  fireEvent.press(screen.getByRole("button"));

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});

test("a tap is ignored after contentKey changes and changes back", () => {
  const onPress = jest.fn();
  renderComponent(buildGuardedButton(onPress, "ready"));
  act(() => jest.advanceTimersByTime(300));
  screen.rerender(buildGuardedButton(onPress, "saving"));
  screen.rerender(buildGuardedButton(onPress, "ready"));

  fireEvent.press(screen.getByRole("button"));

  expect(onPress).not.toHaveBeenCalled();
});
