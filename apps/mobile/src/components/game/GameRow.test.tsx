import { EMPTY_GAME_COUNTS } from "@shotstone/domain";
import { screen } from "@testing-library/react-native";

import { renderComponent } from "../../testing/renderComponent";
import { GameRow } from "./GameRow";

const UNNAMED_GAME = {
  ...EMPTY_GAME_COUNTS,
  status: "final",
  result: "tie",
  gameFormat: "fours",
  startedAt: new Date("2027-01-07T19:00").toISOString(),
  finishedAt: new Date("2027-01-07T21:00").toISOString(),
};

function renderRow(overrides) {
  renderComponent(<GameRow game={{ ...UNNAMED_GAME, ...overrides }} />);
}

test("a game without an opponent is titled by its weekday and start time", () => {
  renderRow({});

  expect(screen.getByText(/^Thursday, 7:00/)).toBeOnTheScreen();
});

test("a past game without an opponent is titled by its weekday alone", () => {
  renderRow({ finishedAt: UNNAMED_GAME.startedAt });

  expect(screen.getByText("Thursday")).toBeOnTheScreen();
});

test("a doubles game without an event or league shows its format", () => {
  renderRow({ gameFormat: "doubles" });

  expect(screen.getByText("Thu, Jan 7 · Doubles")).toBeOnTheScreen();
});

test("a right-to-left opponent is laid out in a left-to-right line", () => {
  renderRow({ opponent: "فريق النسور" });

  expect(screen.getByText("فريق النسور")).toHaveStyle({ writingDirection: "ltr" });
});
