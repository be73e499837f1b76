import { HOUR_MS, MINUTE_MS, type Profile } from "@shotstone/domain";

import type { FakeCloudConditions } from "../fakeCloudStore";
import {
  createFinishedGame,
  createLiveGame,
  createLongTextGame,
  createScoreOnlyGame,
  LONG_TEXT_PROFILE,
} from "../sampleData/featuredGames";
import type { GameScript } from "../sampleData/playSampleGame";
import { SAMPLE_PROFILE } from "../sampleData/sampleSchedule";

export type Scenario = {
  description: string;
  profile: Profile | null;
  /** The number of earlier games. Undefined is two seasons' worth. */
  historyGameCount?: number;
  /** The games that are on the watch. */
  listWatchGames(now: number): GameScript[];
  /** "never": neither device has been asked about sync yet. */
  sync: "on" | "off" | "never";
  cloudConditions?: Partial<FakeCloudConditions>;
  isLocked?: boolean;
  hasDatabaseError?: boolean;
};

const LIFETIME_GAME_COUNT = 2000;

const liveGame: Scenario = {
  description: "Two seasons, and a game in its sixth end",
  profile: SAMPLE_PROFILE,
  listWatchGames: (now) => [createLiveGame(now - 2 * MINUTE_MS)],
  sync: "on",
};

const firstLaunch: Scenario = {
  description: "A fresh install on both devices",
  profile: null,
  historyGameCount: 0,
  listWatchGames: () => [],
  sync: "never",
};

export const SCENARIOS = {
  liveGame,
  finishedGame: {
    ...liveGame,
    description: "The same game, just won",
    listWatchGames: (now) => [createFinishedGame(now - 2.5 * HOUR_MS)],
  },
  firstLaunch,
  offline: {
    ...liveGame,
    description: "The phone has no connection",
    cloudConditions: { offlineDeviceNames: ["phone"] },
  },
  noAccount: {
    ...liveGame,
    description: "Signed out of the cloud",
    cloudConditions: { accountId: null },
  },
  locked: { ...liveGame, description: "Not yet purchased", isLocked: true },
  longText: {
    ...liveGame,
    description: "Text at its limits, 14 ends, 30 stones in one",
    profile: LONG_TEXT_PROFILE,
    listWatchGames: (now) => [createLongTextGame(now - 4 * HOUR_MS)],
  },
  eightSeasons: { ...liveGame, description: "400 games", historyGameCount: 400 },
  largeDataset: { ...liveGame, description: "2,000 games", historyGameCount: LIFETIME_GAME_COUNT },
  newPhone: {
    ...firstLaunch,
    description: "A fresh install, with 2,000 games in the cloud",
    profile: SAMPLE_PROFILE,
    historyGameCount: LIFETIME_GAME_COUNT,
  },
  noGames: { ...firstLaunch, description: "Sync on, nothing played yet", sync: "on" },
  singleGame: {
    ...firstLaunch,
    description: "One game, with no names",
    listWatchGames: (now) => [{ ...createFinishedGame(now - 2.5 * HOUR_MS), details: null }],
    sync: "on",
  },
  twoGames: {
    ...firstLaunch,
    description: "Two games, with notes",
    listWatchGames: (now) => [
      {
        ...createFinishedGame(now - 72 * HOUR_MS),
        details: { opponent: "Team Okafor", notes: "cold ice" },
      },
      {
        ...createFinishedGame(now - 48 * HOUR_MS),
        details: { opponent: "Granite Girls", notes: "spiel final" },
      },
    ],
    sync: "on",
  },
  scoreOnly: {
    ...liveGame,
    description: "One conceded game, with no stones logged",
    historyGameCount: 0,
    listWatchGames: (now) => [createScoreOnlyGame(now - 2.5 * HOUR_MS)],
  },
  threeGames: {
    ...liveGame,
    description: "Three games, filed by season and league",
    historyGameCount: 3,
    listWatchGames: () => [],
  },
  syncOff: { ...liveGame, description: "Sync turned off", listWatchGames: () => [], sync: "off" },
  idleGame: {
    ...liveGame,
    description: "No stone for over an hour",
    listWatchGames: (now) => [createLiveGame(now - 75 * MINUTE_MS)],
  },
  staleGame: {
    ...liveGame,
    description: "No stone for over 12 hours",
    listWatchGames: (now) => [createLiveGame(now - 13 * HOUR_MS)],
  },
  databaseError: {
    ...liveGame,
    description: "The database fails to open once",
    hasDatabaseError: true,
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
