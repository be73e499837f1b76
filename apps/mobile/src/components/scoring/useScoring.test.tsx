import { createTestEnvironment } from "@shotstone/dev/environment/createTestEnvironment";
import { HOUR_MS } from "@shotstone/domain";
import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";

import { DeviceProvider } from "../../device/DeviceProvider";
import { openDevice } from "../../device/openDevice";
import { getGame, saveGameCommand, saveStartedGame } from "../../repositories/game/gameRepository";
import { renderComponent } from "../../testing/renderComponent";
import { Toast } from "../common";
import { GameLoader } from "../game";
import { useScoring } from "./useScoring";

jest.mock("expo-haptics");
beforeEach(() => impactAsync.mockClear());

const SHOT = { type: "logShot", call: "draw", turn: "in", result: "good" };

function ScoringHost({ game, scoringRef }) {
  scoringRef.current = useScoring(game);
  return <Toast />;
}

/** Renders the hook on a stored one-end game that already has `shotCount` shots. */
async function renderScoring({ shotCount = 0 } = {}) {
  const { phone, clock } = await createTestEnvironment("firstLaunch");
  const device = await openDevice(phone);
  const { store } = device;
  const setup = { hammerFirstEnd: "us", plannedEnds: 1, gameFormat: "fours" };
  const gameId = await saveStartedGame(store, setup);
  for (const command of Array(shotCount).fill(SHOT)) await saveGameCommand(store, gameId, command);

  const scoring = { current: null };
  renderComponent(
    <DeviceProvider device={device}>
      <GameLoader gameId={gameId}>
        {(game) => <ScoringHost game={game} scoringRef={scoring} />}
      </GameLoader>
    </DeviceProvider>,
  );
  await waitFor(() => expect(scoring.current).not.toBeNull());
  return { scoring, clock, device, loadGame: () => getGame(store, gameId) };
}

function tapCallAndTurn(scoring) {
  act(() => scoring.current.shotEntry.selectCall("hit"));
  act(() => scoring.current.shotEntry.selectTurn("out"));
}

describe("the third tap", () => {
  test("confirms the shot with its number in the game", async () => {
    const { scoring } = await renderScoring({ shotCount: 2 });
    tapCallAndTurn(scoring);

    act(() => scoring.current.shotEntry.selectResult("fair"));

    expect(await screen.findByText("Shot 3")).toBeOnTheScreen();
  });

  test("fires one haptic", async () => {
    const { scoring } = await renderScoring();
    tapCallAndTurn(scoring);

    act(() => scoring.current.shotEntry.selectResult("fair"));

    await waitFor(() => expect(impactAsync).toHaveBeenCalledTimes(1));
  });

  test("logs one shot when it is repeated", async () => {
    const { scoring, loadGame } = await renderScoring();
    tapCallAndTurn(scoring);

    act(() => scoring.current.shotEntry.selectResult("fair"));
    act(() => scoring.current.shotEntry.selectResult("fair"));

    await screen.findByText("Shot 1");
    expect((await loadGame()).shots).toMatchObject([{ call: "hit", turn: "out", result: "fair" }]);
  });

  test("confirms nothing if the write fails", async () => {
    const { scoring, device } = await renderScoring();
    await device.store.database.queryRows("PRAGMA query_only = ON");
    tapCallAndTurn(scoring);

    act(() => scoring.current.shotEntry.selectResult("fair"));

    await waitFor(() => expect(device.queryClient.isMutating()).toBe(0));
    expect(screen.queryByText("Shot 1")).toBeNull();
    expect(impactAsync).not.toHaveBeenCalled();
  });
});

test.each([
  [8, null],
  [9, "9 stones this end"],
])("with %i stones in the end, the warning is %p", async (shotCount, expectedWarning) => {
  const { scoring } = await renderScoring({ shotCount });

  expect(scoring.current.stoneWarning).toBe(expectedWarning);
});

test("Undo last names the shot that it removed", async () => {
  const { scoring } = await renderScoring({ shotCount: 3 });

  act(() => scoring.current.undoLastAction());

  expect(await screen.findByText("Shot 3 removed")).toBeOnTheScreen();
});

test("in the middle of a shot, Undo last takes back one tap", async () => {
  const { scoring } = await renderScoring({ shotCount: 1 });
  tapCallAndTurn(scoring);

  act(() => scoring.current.undoLastAction());

  expect(scoring.current.shotEntry.draft).toEqual({ step: "turn", call: "hit" });
});

test("scoring the last planned end asks whether to finish", async () => {
  const { scoring } = await renderScoring();

  act(() => scoring.current.scoreEnd({ scorer: "us", points: 2 }));

  await waitFor(() => expect(scoring.current.prompt).toBe("lastEnd"));
});

test("choosing an extra end returns to the logger", async () => {
  const { scoring } = await renderScoring();
  act(() => scoring.current.scoreEnd({ scorer: "blank", points: 0 }));
  await waitFor(() => expect(scoring.current.prompt).toBe("lastEnd"));

  act(() => scoring.current.closePrompt());

  expect(scoring.current.prompt).toBeNull();
});

test.each([
  [HOUR_MS - 1, null],
  [HOUR_MS, "idle"],
])("on returning to the app after %i ms, the prompt is %p", async (durationMs, expectedPrompt) => {
  const { scoring, clock } = await renderScoring({ shotCount: 1 });
  act(() => focusManager.setFocused(false));
  clock.advanceTime(durationMs);

  act(() => focusManager.setFocused(true));

  expect(scoring.current.prompt).toBe(expectedPrompt);
});
