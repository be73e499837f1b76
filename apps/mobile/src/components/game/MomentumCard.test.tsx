import { buildGame } from "@shotstone/domain/testing/buildGame";
import { fireEvent, screen } from "@testing-library/react-native";

import { renderComponent } from "../../testing/renderComponent";
import { MomentumCard } from ".";

const COMEBACK_ENDS = [
  { scorer: "them", points: 1 },
  { scorer: "us", points: 1 },
  { scorer: "us", points: 3 },
];

test("the chart has a spoken summary of every end", () => {
  renderComponent(<MomentumCard game={buildGame({ ends: COMEBACK_ENDS })} />);

  expect(screen.getByRole("img")).toHaveAccessibleName(
    "Momentum. Down 1 after end 1. Tied after end 2. Up 3 after end 3.",
  );
});

test("the measured chart labels the final margin", () => {
  renderComponent(<MomentumCard game={buildGame({ ends: COMEBACK_ENDS })} />);

  fireEvent(screen.getByRole("img"), "layout", { nativeEvent: { layout: { width: 300 } } });

  expect(screen.getByText("+3")).toBeOnTheScreen();
});

test("a team that never scored has no best end", () => {
  renderComponent(<MomentumCard game={buildGame({ ends: [{ scorer: "them", points: 2 }] })} />);

  expect(screen.queryByText(/Best end/)).toBeNull();
});
