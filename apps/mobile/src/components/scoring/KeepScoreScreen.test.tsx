import { screen } from "@testing-library/react-native";

import { pressButton } from "../../testing/pressButton";
import { renderApp } from "../../testing/renderApp";
import { selectRadio, startPhoneGame, tapShot } from "../../testing/scoring";

let environment = null;

beforeEach(async () => {
  environment = await renderApp("noGames");
  await startPhoneGame();
});

test("a shot whose write failed is reported and can be saved with one more tap", async () => {
  const database = await environment.phone.openDatabase();
  await database.queryRows("PRAGMA query_only = ON");
  await tapShot("Hit, out-turn, poor");
  await screen.findByText(/^That couldn’t be saved/);
  await database.queryRows("PRAGMA query_only = OFF");

  await pressButton(/^Hit, out-turn, poor/);

  expect(await screen.findByLabelText("1 stone this end")).toBeOnTheScreen();
});

test("Save is disabled until an end has a count", async () => {
  await pressButton("End score");

  await selectRadio("Us");

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("Undo last reopens the previous end when the open end has no shot", async () => {
  await pressButton("End score");
  await pressButton("Blank end");
  await screen.findByText("End 2 of 8");

  await pressButton("Undo last");

  expect(await screen.findByText("End 1 of 8")).toBeOnTheScreen();
});

test("Finish states the result", async () => {
  await pressButton("End score");
  await selectRadio("Them");
  await selectRadio("3 points");
  await pressButton("Save");
  await screen.findByText("End 2 of 8");

  await pressButton("Finish game");

  expect(screen.getByText("Finish as a 0–3 loss?")).toBeOnTheScreen();
});

test("Finish offers to score an end that has shots", async () => {
  await tapShot("Draw, in-turn, good");
  await screen.findByLabelText("1 stone this end");
  await pressButton("Finish game");

  await pressButton("Score end");

  expect(screen.getByText("End 1 · Who scored?")).toBeOnTheScreen();
});

test("a game with nothing logged is discarded", async () => {
  await pressButton("Finish game");

  await pressButton("Discard game");

  expect(await screen.findByText("No game in progress.")).toBeOnTheScreen();
});

test("a shot of the live game is corrected from Edit", async () => {
  await tapShot("Draw, in-turn, good");
  await screen.findByLabelText("1 stone this end");
  await pressButton("Edit score");
  await pressButton("Good");
  await selectRadio("Miss");

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "Miss" })).toBeOnTheScreen();
});
