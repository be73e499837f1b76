import { summarizeGame } from "@shotstone/domain";
import { buildGame } from "@shotstone/domain/testing/buildGame";
import { screen, userEvent } from "@testing-library/react-native";

import { renderComponent } from "../../testing/renderComponent";
import { HammerCard } from ".";

const counts = summarizeGame(
  buildGame({ hammerFirstEnd: "us", ends: [{ scorer: "us", points: 2 }] }),
);

test("a team with no hammer end has a dash for its conversion", () => {
  renderComponent(<HammerCard counts={counts} />);

  expect(screen.getByLabelText("Conversion, Them: – (0 of 0)")).toBeOnTheScreen();
});

test("pressing a figure shows its explanation", async () => {
  renderComponent(<HammerCard counts={counts} />);

  await userEvent.press(screen.getByRole("button", { name: /^Steals/ }));

  expect(screen.getByText("Ends in which a team scored without the hammer.")).toBeOnTheScreen();
});
