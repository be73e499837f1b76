import {
  type GameReferences,
  getLocalDate,
  type LeagueRecord,
  type SeasonRecord,
  SIDES,
  type SyncRecord,
  saveLeague,
  saveSeason,
  suggestSeason,
} from "@shotstone/domain";

import { createRandomEnds } from "./createRandomEnds";
import { playSampleGame, SAMPLE_WATCH_ID } from "./playSampleGame";
import { createRandom, type Random } from "./random";
import { listScheduledGames, type ScheduledGame } from "./sampleSchedule";

const DEFAULT_SEED = 20;
const MAX_GAMES_IN_TWO_SEASONS = 110;

const NOTES = [
  "Keen ice, about 15 seconds. Big curl from the wings.",
  "Heavy early, found draw weight after the third.",
  "Straight spot on the four-foot line going home.",
  "Great sweeping from the front end.",
];

type HistoryOptions = {
  now: number;
  /** Defaults to the games of the latest two seasons. */
  gameCount?: number;
  seed?: number;
};

function getSeasonName(game: ScheduledGame): string {
  return suggestSeason(getLocalDate(game.startTime)).name;
}

function listTwoSeasons(now: number): ScheduledGame[] {
  const games = listScheduledGames(now, MAX_GAMES_IN_TWO_SEASONS);
  const seasonNames = [...new Set(games.map(getSeasonName))].slice(0, 2);
  return games.filter((game) => seasonNames.includes(getSeasonName(game)));
}

function playScheduledGame(
  { startTime, competition }: ScheduledGame,
  gameIndex: number,
  references: GameReferences,
  random: Random,
): SyncRecord[] {
  const { gameFormat } = competition;
  const setup = { hammerFirstEnd: random.pickItem(SIDES), plannedEnds: 8, gameFormat };
  const details = {
    ...competition.details,
    ...references,
    opponent: competition.opponents[gameIndex % competition.opponents.length],
    sheet: random.pickItem(["A", "B", "C", "D"]),
    notes: random.getFraction() < 0.4 ? random.pickItem(NOTES) : null,
  };
  const ends = createRandomEnds(setup, random);
  return playSampleGame({ ...setup, startTime, ends, details }, random);
}

/** Returns the seasons, leagues and final games of a club curler, oldest first. */
export function createSampleHistory({
  now,
  gameCount,
  seed = DEFAULT_SEED,
}: HistoryOptions): SyncRecord[] {
  const random = createRandom(seed);
  const context = { now, deviceId: SAMPLE_WATCH_ID, createId: random.createId };
  const schedule =
    gameCount === undefined ? listTwoSeasons(now) : listScheduledGames(now, gameCount);
  const seasonsByName = new Map<string, SeasonRecord>();
  const leaguesByName = new Map<string, LeagueRecord>();

  function getSeasonId(game: ScheduledGame): string {
    const input = suggestSeason(getLocalDate(game.startTime));
    const season = seasonsByName.get(input.name) ?? saveSeason(null, input, context);
    seasonsByName.set(input.name, season);
    return season.id;
  }

  function getLeagueId(name: string): string {
    const league = leaguesByName.get(name) ?? saveLeague(null, { name, seasonId: null }, context);
    leaguesByName.set(name, league);
    return league.id;
  }

  const gameRecords = schedule.reverse().flatMap((game, index) => {
    const { leagueName } = game.competition;
    const references = {
      seasonId: getSeasonId(game),
      leagueId: leagueName && getLeagueId(leagueName),
    };
    return playScheduledGame(game, index, references, random);
  });
  return [...seasonsByName.values(), ...leaguesByName.values(), ...gameRecords];
}
