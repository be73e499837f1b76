import { screen, userEvent } from "@testing-library/react-native";

import { enterText } from "../../testing/enterText";
import { pressButton } from "../../testing/pressButton";
import { renderApp } from "../../testing/renderApp";
import { runWatchCommand } from "../../testing/runWatchCommand";
import { selectOption } from "../../testing/selectOption";

/** Opens the form from Tonight, for a game that has no details. */
async function renderEmptyForm() {
  const environment = await renderApp("singleGame");
  await pressButton(/Who did you play/);
  await screen.findByLabelText("Opponent");
  return environment;
}

async function saveAndOpenRecap() {
  await pressButton("Save");
  await pressButton("Full recap");
}

test("a chosen position is saved", async () => {
  await renderEmptyForm();
  await selectOption("Your position", "Lead");

  await saveAndOpenRecap();

  expect(await screen.findByText("Lead")).toBeOnTheScreen();
});

test("during play, a suggestion from an earlier game fills its field", async () => {
  await renderApp("liveGame");
  await pressButton("Edit details");
  await userEvent.paste(await screen.findByLabelText("Opponent"), "oka");

  await pressButton("Use Team Okafor");

  expect(screen.getByLabelText("Opponent")).toHaveDisplayValue("Team Okafor");
});

test("the limit is shown before it is reached", async () => {
  await renderEmptyForm();

  await enterText("Event", "x".repeat(70));

  expect(screen.getByText("10 characters left")).toBeOnTheScreen();
});

test.each([
  ["Opponent", 81, "Shorten this to 80 characters or fewer."],
  ["Notes", 2001, "Shorten this to 2,000 characters or fewer."],
])("%s refuses %i characters", async (label, length, expectedMessage) => {
  await renderEmptyForm();
  await enterText(label, "x".repeat(length));

  await pressButton("Save");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("a season created in the form is selected", async () => {
  await renderEmptyForm();
  await pressButton("New season");

  await pressButton("Create season");

  expect(await screen.findByLabelText("Season: 2026–27")).toBeOnTheScreen();
});

test("No season is saved after the form has created a season for the game's date", async () => {
  await renderEmptyForm();
  await enterText("Opponent", "Team Roy");
  await saveAndOpenRecap();
  await userEvent.press(await screen.findByLabelText("Edit details"));
  await pressButton("New season");
  await pressButton("Create season");
  await screen.findByLabelText("Season: 2026–27");
  await selectOption("Season", "No season");
  await enterText("Notes", "Practice game");

  await pressButton("Save");

  await screen.findByText("Practice game");
  expect(screen.queryByText("2026–27")).toBeNull();
});

test("a league is not created without a name", async () => {
  await renderEmptyForm();
  await pressButton("New league");

  await pressButton("Create league");

  expect(await screen.findByText("Enter a name for this league.")).toBeOnTheScreen();
});

test("closing a new league's sheet asks before discarding its name", async () => {
  await renderEmptyForm();
  await pressButton("New league");
  await enterText("Name", "Tuesday Mixed");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("Keep editing returns to the new league's name", async () => {
  await renderEmptyForm();
  await pressButton("New league");
  await enterText("Name", "Tuesday Mixed");
  await pressButton("Close");

  await pressButton("Keep editing");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Tuesday Mixed");
});

describe("when a sync lands while typing", () => {
  beforeEach(async () => {
    const environment = await renderEmptyForm();
    await enterText("Notes", "Keen ice");
    await runWatchCommand(environment, {
      type: "saveGameDetails",
      details: { club: "Granite Club" },
    });
    // The form shows only the score, so a new end is the sign that the sync has been rendered.
    await runWatchCommand(environment, { type: "addEnd", scorer: "us", points: 1 });
    await screen.findByText("9–4");
  });

  test("the typed text stays", () => {
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Keen ice");
  });

  test("saving keeps the other device's edit", async () => {
    await saveAndOpenRecap();

    await screen.findByText("Keen ice");
    expect(screen.getByText("Granite Club")).toBeOnTheScreen();
  });
});

test("a game deleted on another device replaces the form with a message", async () => {
  const environment = await renderEmptyForm();

  await runWatchCommand(environment, { type: "deleteGame" });

  expect(await screen.findByText("This game was deleted")).toBeOnTheScreen();
});
