import { act, renderHook } from "@testing-library/react-native";

import { useShotEntry } from "./useShotEntry";

function renderAtResultStep() {
  const { result } = renderHook(() => useShotEntry(jest.fn()));
  act(() => result.current.selectCall("hit"));
  act(() => result.current.selectTurn("out"));
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("Back from the result keeps the call", () => {
  const entry = renderAtResultStep();

  act(() => entry.current.undoTap());

  expect(entry.current.draft).toEqual({ step: "turn", call: "hit" });
});

test.each([
  [59_999, "result"],
  [60_000, "call"],
])("after %i ms, a half-entered shot is at the %s step", (durationMs, expectedStep) => {
  const entry = renderAtResultStep();

  act(() => jest.advanceTimersByTime(durationMs));

  expect(entry.current.draft.step).toBe(expectedStep);
});
