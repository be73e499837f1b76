import { fireEvent, screen } from "@testing-library/react-native";

import { openTab } from "../../testing/openTab";
import { renderApp } from "../../testing/renderApp";
import { selectOption } from "../../testing/selectOption";

async function renderCard(scenarioName) {
  await renderApp(scenarioName);
  await openTab("Card");
}

async function listSectionTitles() {
  await screen.findByText("Last five");
  return screen.getAllByRole("heading", { name: /\S/ }).map((heading) => heading.props.children);
}

test("without games it says how the card starts", async () => {
  await renderCard("noGames");

  expect(await screen.findByText("Your card starts here.")).toBeOnTheScreen();
});

test("the house speaks its exact counts", async () => {
  await renderCard("singleGame");

  expect(await screen.findByLabelText(/^Shots on the house/)).toHaveAccessibleName(
    "Shots on the house. Draws: Perfect 3, Good 4, Fair 2, Poor 1, Miss 0. " +
      "Hits: Perfect 3, Good 2, Fair 1, Poor 0, Miss 0.",
  );
});

test("one game shows no trend, advice or positions", async () => {
  await renderCard("singleGame");

  expect(await listSectionTitles()).toEqual([
    "Card",
    "Your card",
    "Last five",
    "Call and turn",
    "Shooting through the game",
    "Hammer",
    "Record by first hammer",
  ]);
});

test("games without stones show no shooting sections", async () => {
  await renderCard("scoreOnly");

  expect(await listSectionTitles()).toEqual([
    "Card",
    "Robin",
    "Last five",
    "Hammer",
    "Record by first hammer",
    "By position",
  ]);
});

test("a game of the last five opens its recap", async () => {
  await renderCard("singleGame");

  fireEvent.press(await screen.findByLabelText("Win 8–4, January 7, 2027"));

  expect(await screen.findByRole("button", { name: "Delete game" })).toBeOnTheScreen();
});

test("it opens on the latest season, compared with the one before", async () => {
  await renderCard("finishedGame");

  expect(await screen.findByLabelText(/from 2025–26$/)).toBeOnTheScreen();
});

test("two seasons reveal the sample player's weak shot", async () => {
  await renderCard("finishedGame");

  await selectOption("Season", "All seasons");

  expect(await screen.findByText("Practise your out-turn draw")).toBeOnTheScreen();
});

test("the format selector narrows the record", async () => {
  await renderCard("finishedGame");

  await selectOption("Format", "Doubles");

  expect(await screen.findByText("6 games")).toBeOnTheScreen();
});
