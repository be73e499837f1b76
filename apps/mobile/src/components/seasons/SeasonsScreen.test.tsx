import { screen, userEvent } from "@testing-library/react-native";

import { enterText } from "../../testing/enterText";
import { pressButton } from "../../testing/pressButton";
import { renderSettings } from "../../testing/renderSettings";
import { selectOption } from "../../testing/selectOption";
import { TextField } from "../common";

function TextDatePicker({ label, date, onChange }) {
  return <TextField label={label} value={date} onChangeText={onChange} />;
}

async function renderSeasons(scenario) {
  await renderSettings(scenario, { DatePicker: TextDatePicker });
  await pressButton(/Seasons & leagues/);
}

async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}: `));
  await userEvent.paste(screen.getByLabelText(label), date);
}

describe("a new season", () => {
  beforeEach(async () => {
    await renderSeasons("noGames");
    await pressButton("New season");
  });

  test("runs from July to June", async () => {
    await pressButton("Save");

    expect(await screen.findByText("Jul 1, 2026 – Jun 30, 2027")).toBeOnTheScreen();
  });

  test("may have no end", async () => {
    await pressButton("Clear End date");

    await pressButton("Save");

    expect(await screen.findByText("From Jul 1, 2026")).toBeOnTheScreen();
  });

  test("opens the picker of a cleared date on today", async () => {
    await pressButton("Clear End date");

    await pressButton("End date: No date");

    expect(screen.getByLabelText("End date")).toHaveDisplayValue("2027-01-07");
  });

  test("needs a name", async () => {
    await enterText("Name", " ");

    await pressButton("Save");

    expect(screen.getByText("Enter a name for this season.")).toBeOnTheScreen();
  });

  test.each([
    ["End date", "2026-06-30"],
    ["Start date", "2027-07-01"],
  ])("reports an end before its start when %s becomes %s", async (label, date) => {
    await pickDate(label, date);

    expect(await screen.findByText("The end can’t be before the start.")).toBeOnTheScreen();
  });
});

test("a league can belong to one season", async () => {
  await renderSeasons("threeGames");
  await pressButton("New league");
  await enterText("Name", "Tuesday Mixed");
  await selectOption("Season", "2026–27");

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /^Tuesday Mixed/ })).toHaveTextContent(
    /2026–27/,
  );
});

describe("an existing season", () => {
  beforeEach(async () => {
    await renderSeasons("threeGames");
    await pressButton("Edit 2026–27");
  });

  test("keeps its games when it is renamed", async () => {
    await enterText("Name", "Winter");

    await pressButton("Save");

    expect(await screen.findByRole("button", { name: /^Winter/ })).toHaveTextContent(/3 games/);
  });

  test("says that its games are kept before it is deleted", async () => {
    await pressButton("Delete season");

    expect(screen.getByText(/^Its 3 games are kept/)).toBeOnTheScreen();
  });

  test("is deleted without a question about unsaved edits", async () => {
    await enterText("Name", "Winter");
    await pressButton("Delete season");

    await pressButton("Delete");

    expect(await screen.findByText("No seasons or leagues yet")).toBeOnTheScreen();
  });
});
