import type { Scorer, ShotCall, ShotResult, ShotTurn } from "@shotstone/domain";

import { createRandomShot } from "./createRandomEnds";
import { type EndScript, type GameScript, SAMPLE_ACTION_INTERVAL_MS } from "./playSampleGame";
import { createRandom } from "./random";
import { SAMPLE_PROFILE } from "./sampleSchedule";

type Taps = [ShotCall, ShotTurn, ShotResult];

function createEnd(scorer: Scorer | null, points: number, ...taps: Taps[]): EndScript {
  const shots = taps.map(([call, turn, result]) => ({ call, turn, result }));
  return { shots, score: scorer && { scorer, points } };
}

const FIRST_FIVE_ENDS = [
  createEnd("them", 1, ["draw", "in", "good"], ["hit", "in", "good"]),
  createEnd("us", 2, ["draw", "out", "good"], ["hit", "in", "perfect"]),
  createEnd("us", 1, ["draw", "in", "perfect"], ["draw", "out", "fair"]),
  createEnd("them", 2, ["draw", "out", "poor"], ["hit", "in", "fair"]),
  createEnd("us", 2, ["hit", "out", "perfect"], ["draw", "in", "perfect"]),
];

const LAST_THREE_ENDS = [
  createEnd("blank", 0, ["draw", "in", "good"], ["hit", "out", "good"]),
  createEnd("them", 1, ["draw", "out", "fair"], ["draw", "out", "good"]),
  createEnd("us", 3, ["hit", "in", "perfect"], ["draw", "in", "perfect"]),
];

const LEAGUE_GAME: Omit<GameScript, "startTime" | "ends"> = {
  hammerFirstEnd: "them",
  plannedEnds: 8,
  gameFormat: "fours",
  details: {
    opponent: "Team Lindqvist",
    event: "Club Championship",
    sheet: "C",
    club: SAMPLE_PROFILE.club,
    team: SAMPLE_PROFILE.team,
    position: "third",
  },
};

export const LONG_TEXT_PROFILE = {
  displayName: "Marguerite-Joséphine Featherstonehaugh-Vanderbilt de la Rivière-du-Loup III",
  club: "The Royal and Ancient Saint-Jean-sur-Richelieu Golf, Badminton and Curling Club",
  team: "🥌 The Exceedingly Well-Swept Wednesday Afternoon Retired Schoolteachers’ Rink",
};

/** Leading 5–3 in the sixth end, with its last stone logged at `lastActivityTime`. */
export function createLiveGame(lastActivityTime: number): GameScript {
  return {
    ...LEAGUE_GAME,
    startTime: lastActivityTime - 16 * SAMPLE_ACTION_INTERVAL_MS,
    ends: [...FIRST_FIVE_ENDS, createEnd(null, 0, ["draw", "in", "good"])],
    isLive: true,
  };
}

/** The same game, won 8–4. */
export function createFinishedGame(startTime: number): GameScript {
  return { ...LEAGUE_GAME, startTime, ends: [...FIRST_FIVE_ENDS, ...LAST_THREE_ENDS] };
}

/** Lost 2–8 after five ends, by a player who logs no stones. */
export function createScoreOnlyGame(startTime: number): GameScript {
  const ends = [
    createEnd("us", 1),
    createEnd("them", 3),
    createEnd("them", 2),
    createEnd("us", 1),
    createEnd("them", 3),
  ];
  return { ...LEAGUE_GAME, startTime, ends };
}

/** Fourteen ends, thirty stones in the first, and text at its limits, part of it right-to-left. */
export function createLongTextGame(startTime: number): GameScript {
  const random = createRandom(1);
  const ends = Array.from(
    { length: 14 },
    (_, index): EndScript => ({
      shots: Array.from({ length: index === 0 ? 30 : 2 }, () => createRandomShot(random)),
      score: { scorer: index % 2 === 0 ? "us" : "them", points: index === 0 ? 8 : 2 },
    }),
  );
  const details = {
    opponent: "فريق الصقور الذهبية للكيرلنغ and Llanfairpwllgwyngyllgogerychwyrndrobwll Four",
    event: "The 127th Annual Greater Northwestern Ontario Invitational Mixed Cash Bonspiel",
    sheet: "The one by the far wall, under the dripping pipe, that falls towards the boards",
    club: LONG_TEXT_PROFILE.club,
    team: LONG_TEXT_PROFILE.team,
    notes: "Frost crept in from the sides after the sixth end. ".repeat(39),
  };
  return { ...LEAGUE_GAME, plannedEnds: 10, startTime, ends, details };
}
