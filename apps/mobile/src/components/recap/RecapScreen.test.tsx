import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "../../testing/renderApp";
import { runWatchCommand } from "../../testing/runWatchCommand";

const pressLabelledControl = async (name) => userEvent.press(await screen.findByLabelText(name));

async function renderRecap(scenario) {
  const environment = await renderApp(scenario);
  await pressLabelledControl("Full recap");
  await screen.findByText("Stones by end");
  return environment;
}

test.each([
  "Total: Us 8, Them 4",
  "Overall: 77%",
  "Draws: 73%, 10 shots",
  "Draw, out-turn: 55%, 5 shots",
  "Conversion, Them: 25% (1 of 4)",
])("the recap reports %j", async (expectedLabel) => {
  await renderRecap("singleGame");

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("the game's shooting is compared with its season's average", async () => {
  await renderRecap("finishedGame");

  expect(await screen.findByText("Above your season average")).toBeOnTheScreen();
});

test("the record against an opponent includes this game", async () => {
  const environment = await renderRecap("singleGame");

  await runWatchCommand(environment, { type: "saveGameDetails", details: { opponent: "Okafor" } });

  expect(await screen.findByText("1–0–0 against Okafor")).toBeOnTheScreen();
});

test("a game with no season has no season comparison", async () => {
  await renderRecap("singleGame");

  expect(screen.queryByText(/season average/)).toBeNull();
});

test("a game without details prompts for them", async () => {
  await renderRecap("singleGame");

  expect(screen.getByText("Who did you play?")).toBeOnTheScreen();
});

test("a game deleted on another device says so", async () => {
  const environment = await renderRecap("singleGame");

  await runWatchCommand(environment, { type: "deleteGame" });

  expect(await screen.findByText("This game was deleted")).toBeOnTheScreen();
});

test("a confirmed delete returns to Tonight without the game", async () => {
  await renderRecap("singleGame");
  await pressLabelledControl("Delete game");

  await pressLabelledControl("Delete");

  expect(await screen.findByText("No game in progress.")).toBeOnTheScreen();
});

test("a delete that cannot be written is reported in a toast", async () => {
  const { phone } = await renderRecap("singleGame");
  const database = await phone.openDatabase();
  await database.queryRows("PRAGMA query_only = ON");
  await pressLabelledControl("Delete game");

  await pressLabelledControl("Delete");

  const [toast] = await screen.findAllByText(/couldn’t be saved, so nothing changed/);
  expect(toast).toBeOnTheScreen();
});
