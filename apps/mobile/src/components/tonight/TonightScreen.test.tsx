import { screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "../../testing/pressButton";
import { renderApp } from "../../testing/renderApp";
import { runWatchCommand } from "../../testing/runWatchCommand";

test.each([
  ["liveGame", "End 6 of 8"],
  ["liveGame", "Last stone 2 min ago"],
  ["finishedGame", "Best end: 3 in the 8th"],
  ["noGames", "No game in progress."],
  ["offline", /^Offline – last updated \d+:\d\d/],
  ["noAccount", "Sign in to your device's cloud account to see watch games."],
  ["syncOff", /^Sync is off/],
  ["idleGame", "Nothing has been logged for over an hour."],
  ["staleGame", "Finish as a 5–3 win?"],
])("the %s scenario shows %s", async (scenario, expectedText) => {
  await renderApp(scenario);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a live game lists its newest end first", async () => {
  await renderApp("liveGame");

  const [firstHeading] = await screen.findAllByRole("heading", { name: /^End \d$/ });

  expect(firstHeading).toHaveTextContent("End 6");
});

test("a stone logged on the watch appears without a refresh", async () => {
  const environment = await renderApp("liveGame");
  await screen.findByText("End 6 of 8");

  await runWatchCommand(environment, { type: "logShot", call: "hit", turn: "out", result: "miss" });

  expect(await screen.findByLabelText("Hit, out-turn, miss")).toBeOnTheScreen();
});

test("an active game from the watch cannot be finished on the phone", async () => {
  await renderApp("liveGame");
  await screen.findByText("End 6 of 8");

  expect(screen.queryByText("Finish game")).toBeNull();
});

test("confirming the 12-hour prompt finishes the game", async () => {
  await renderApp("staleGame");

  await userEvent.press(await screen.findByLabelText("Finish game"));

  expect(await screen.findByText("No game in progress.")).toBeOnTheScreen();
});

test("Not now closes the 12-hour prompt", async () => {
  await renderApp("staleGame");

  await pressButton("Not now");

  expect(screen.queryByText("Finish as a 5–3 win?")).toBeNull();
});

test("a first sync says that it is looking for games", async () => {
  const { phone } = await renderApp("firstLaunch");
  await pressButton("Not now");
  await screen.findByText("No game in progress.");
  jest.spyOn(phone.cloudStore, "requestAuthorization").mockReturnValue(new Promise(() => {}));

  await pressButton("Turn on sync");

  expect(await screen.findByText("Looking for your games…")).toBeOnTheScreen();
});
