import { NavigationContainer } from "@react-navigation/native";
import { buildGame } from "@shotstone/domain/testing/buildGame";
import { TEST_START_TIME } from "@shotstone/domain/testing/createTestContext";
import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { ServicesContext } from "../../services/ServicesContext";
import { renderComponent } from "../../testing/renderComponent";
import { Scoreboard } from ".";

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function setAppState(appState) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => listener(appState));
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_TIME });
  renderComponent(
    <ServicesContext value={{ clock: { getTime: () => Date.now() } }}>
      <NavigationContainer>
        <Scoreboard game={buildGame({ isFinished: false })} />
      </NavigationContainer>
    </ServicesContext>,
  );
});

afterEach(() => jest.useRealTimers());

test("both clocks advance with the time", () => {
  advanceTime(65_000);

  expect(screen.getByText("Game 1:05 · End 1:05")).toBeOnTheScreen();
});

test("the clocks do not tick in the background", () => {
  setAppState("background");

  advanceTime(65_000);

  expect(screen.getByText("Game 0:00 · End 0:00")).toBeOnTheScreen();
});

test("the clocks update on returning to the foreground", () => {
  setAppState("background");
  advanceTime(65_000);

  setAppState("active");

  expect(screen.getByText("Game 1:05 · End 1:05")).toBeOnTheScreen();
});
