import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { openTab } from "../../testing/openTab";
import { pressButton } from "../../testing/pressButton";
import { renderApp } from "../../testing/renderApp";
import { selectOption } from "../../testing/selectOption";

async function renderGames(scenario) {
  const environment = await renderApp(scenario);
  await openTab("Games");
  return environment;
}

function listRowTitles() {
  const rows = screen.queryAllByLabelText(/, (Win|Loss|Tie) \d+–\d+/);
  return rows.map((row) => row.props["aria-label"].split(", ")[0]);
}

const searchGames = (text) => userEvent.paste(screen.getByLabelText("Search games"), text);

async function requestDelete(label) {
  const row = await screen.findByLabelText(label);
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } });
}

test("without games it says where they come from", async () => {
  await renderGames("noGames");

  expect(await screen.findByText("Games you track on your watch appear here.")).toBeOnTheScreen();
});

test("a month's record is spoken in words", async () => {
  await renderGames("twoGames");

  expect(await screen.findByLabelText("2 wins, 0 losses, 0 ties")).toHaveTextContent("2–0–0");
});

test("a search lists only the matching games", async () => {
  await renderGames("twoGames");

  await searchGames("spiel");

  await waitFor(() => expect(listRowTitles()).toEqual(["Granite Girls"]));
});

test("a filter shows the record of the matching games", async () => {
  await renderGames("twoGames");

  await searchGames("spiel");

  await waitFor(() => expect(screen.getByRole("status")).toHaveTextContent("1–0–01 game"));
});

test("a filter that matches nothing says so", async () => {
  await renderGames("twoGames");

  await selectOption("Result", "Losses");

  expect(await screen.findByText("No games match")).toBeOnTheScreen();
});

test("Clear filters also empties the search", async () => {
  await renderGames("twoGames");
  await searchGames("spiel");

  await pressButton("Clear filters");

  expect(screen.getByLabelText("Search games")).toHaveDisplayValue("");
});

test("the club chip offers the clubs of earlier games", async () => {
  await renderGames("threeGames");

  await selectOption("Club", "Pine Ridge CC");

  expect(await screen.findByText("3 games")).toBeOnTheScreen();
});

test("a season stops filtering once it is deleted", async () => {
  await renderGames("threeGames");
  await selectOption("Season", "2026–27");
  await openTab("Settings");

  for (const name of [/Seasons & leagues/, "Edit 2026–27", "Delete season", "Delete"]) {
    await pressButton(name);
  }

  await screen.findByText("No seasons or leagues yet");
  expect(screen.queryByLabelText("Clear filters", { includeHiddenElements: true })).toBeNull();
});

test("a failed read offers a retry that lists the games", async () => {
  const { phone } = await renderGames("twoGames");
  await screen.findByLabelText(/^Granite Girls/);
  const queryRows = jest.spyOn(await phone.openDatabase(), "queryRows");
  queryRows.mockRejectedValue(new Error("disk I/O error"));
  await searchGames("spiel");
  await screen.findByText("This couldn’t be loaded");
  queryRows.mockRestore();

  await pressButton("Retry");

  await waitFor(() => expect(listRowTitles()).toEqual(["Granite Girls"]));
});

test("the screen reader's action deletes a game after a confirmation", async () => {
  await renderGames("twoGames");
  await requestDelete(/^Granite Girls/);

  await pressButton("Delete");

  await waitFor(() => expect(listRowTitles()).toEqual(["Team Okafor"]));
});

test("a cancelled delete keeps the game", async () => {
  await renderGames("twoGames");
  await requestDelete(/^Granite Girls/);

  await pressButton("Cancel");

  expect(listRowTitles()).toEqual(["Granite Girls", "Team Okafor"]);
});

test("pulling down asks the cloud for changes", async () => {
  const { phone } = await renderGames("twoGames");
  await screen.findByLabelText(/^Granite Girls/);
  const listRecords = jest.spyOn(phone.cloudStore, "listRecords");

  await act(screen.getByTestId("game-list").props.refreshControl.props.onRefresh);

  expect(listRecords).toHaveBeenCalled();
});

test("offline, it says when the games were last updated", async () => {
  await renderGames("offline");

  expect(await screen.findByText(/^Offline – last updated/)).toBeOnTheScreen();
});
