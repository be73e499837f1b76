import { describe, expect, test } from "vitest";

import { EMPTY_GAME_COUNTS } from "../statistics/gameCounts";
import { ALL_TIME_FILTER } from "./cardFilter";
import { calculatePercentChange, findPreviousSeason } from "./seasonChange";

describe("findPreviousSeason", () => {
  const seasonsAndLeagues = {
    seasons: [
      { id: "2026", name: "2026–27", startDate: "2026-07-01" },
      { id: "2025", name: "2025–26", startDate: "2025-07-01" },
      { id: "2024", name: "2024–25", startDate: "2024-07-01" },
      { id: "undated", name: "Juniors", startDate: null },
    ],
    leagues: [
      { id: "mixed2026", name: "Mixed", seasonId: "2026" },
      { id: "mixed2025", name: "Mixed", seasonId: "2025" },
      { id: "open", name: "Open", seasonId: null },
    ],
  };

  test("selects the same league and format one season earlier", () => {
    const filter = { seasonId: "2026", leagueId: "open", gameFormat: "doubles" };

    expect(findPreviousSeason(filter, seasonsAndLeagues)).toEqual({
      name: "2025–26",
      filter: { seasonId: "2025", leagueId: "open", gameFormat: "doubles" },
    });
  });

  test("matches a season's own league by name", () => {
    const filter = { seasonId: "2026", leagueId: "mixed2026", gameFormat: null };

    expect(findPreviousSeason(filter, seasonsAndLeagues).filter.leagueId).toBe("mixed2025");
  });

  test.each([
    ["all seasons", null],
    ["the first season", "2024"],
    ["a season without a start date", "undated"],
  ])("finds nothing before %s", (_, seasonId) => {
    expect(findPreviousSeason({ ...ALL_TIME_FILTER, seasonId }, seasonsAndLeagues)).toBeNull();
  });
});

describe("calculatePercentChange", () => {
  function createCounts(drawInPoints) {
    return { ...EMPTY_GAME_COUNTS, drawInShots: 250, drawInPoints };
  }

  test("subtracts the rounded percentages, so 70.6% after 70.4% is one point", () => {
    expect(calculatePercentChange(createCounts(706), createCounts(704))).toBe(1);
  });

  test("is null when the previous season has no shots", () => {
    expect(calculatePercentChange(createCounts(700), EMPTY_GAME_COUNTS)).toBeNull();
  });
});
