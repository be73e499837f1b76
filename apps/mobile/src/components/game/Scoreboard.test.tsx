import { NavigationContainer } from "@react-navigation/native";
import { buildGame } from "@shotstone/domain/testing/buildGame";
import { screen, within } from "@testing-library/react-native";

import { ServicesContext } from "../../services/ServicesContext";
import { renderComponent } from "../../testing/renderComponent";
import { Scoreboard } from ".";

function renderScoreboard(gameOptions) {
  renderComponent(
    <ServicesContext value={{ clock: { getTime: () => 0 } }}>
      <NavigationContainer>
        <Scoreboard game={buildGame(gameOptions)} />
      </NavigationContainer>
    </ServicesContext>,
  );
}

test.each([
  ["us", 1, "Win"],
  ["them", 1, "Loss"],
  ["blank", 0, "Tie"],
])("a game whose only end is %s %i is a %s", (scorer, points, expectedResult) => {
  renderScoreboard({ ends: [{ scorer, points }] });

  expect(screen.getByText(expectedResult)).toBeOnTheScreen();
});

test("the loser's final score is dimmed", () => {
  renderScoreboard({ ends: [{ scorer: "them", points: 2 }] });

  expect(within(screen.getByLabelText("Us: 0")).getByText("0")).toHaveStyle({ color: "#8a837d" });
});

test("a stolen end is spoken with its steal and hammer", () => {
  renderScoreboard({ hammerFirstEnd: "them", ends: [{ scorer: "us", points: 2 }] });

  expect(screen.getByLabelText("End 1: Us 2 · Steal. Hammer: Them")).toBeOnTheScreen();
});

test("an unplayed end of a final game shows X for both teams", () => {
  renderScoreboard({ ends: [{ scorer: "us", points: 2 }] });

  expect(screen.getByLabelText("End 8: Not scored")).toHaveTextContent("8XX");
});

test("a live game shows no X", () => {
  renderScoreboard({ ends: [{ scorer: "us", points: 2 }], isFinished: false });

  expect(screen.queryByText("X")).toBeNull();
});

test("an end beyond the planned ends is an extra end", () => {
  renderScoreboard({ plannedEnds: 6, ends: Array(6).fill({ scorer: "blank" }), isFinished: false });

  expect(screen.getByText("Extra end")).toBeOnTheScreen();
});

test.each(["C", "Sheet C"])("the sheet %j is captioned Sheet C", (sheet) => {
  renderScoreboard({ ends: [{ scorer: "blank" }], details: { sheet } });

  expect(screen.getByText("Thu, Jan 7 · Sheet C")).toBeOnTheScreen();
});
