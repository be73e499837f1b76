import { expect, test } from "vitest";

import { buildGame } from "../testing/buildGame";
import { findBestEnd } from "./bestEnd";

const OUR_TWO = { scorer: "us", points: 2 };
const THEIR_ONE = { scorer: "them", points: 1 };

test("more points beat a steal", () => {
  const game = buildGame({ hammerFirstEnd: "us", ends: [{ scorer: "us", points: 3 }, OUR_TWO] });

  expect(findBestEnd(game).number).toBe(1);
});

test("a steal wins a tie on points", () => {
  expect(findBestEnd(buildGame({ hammerFirstEnd: "us", ends: [OUR_TWO, OUR_TWO] })).number).toBe(2);
});

test("the earliest of equal ends wins", () => {
  expect(findBestEnd(buildGame({ ends: [OUR_TWO, THEIR_ONE, OUR_TWO] })).number).toBe(1);
});

test("a team that never scored has no best end", () => {
  expect(findBestEnd(buildGame({ ends: [THEIR_ONE] }))).toBeNull();
});
