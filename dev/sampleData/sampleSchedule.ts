import type { GameDetails, GameFormat } from "@shotstone/domain";
import dayjs, { type Dayjs } from "dayjs";

export const SAMPLE_PROFILE = { displayName: "Robin", club: "Lakeview CC", team: "Northern Four" };

export type Competition = {
  leagueName: string | null;
  gameFormat: GameFormat;
  opponents: string[];
  details: Partial<GameDetails>;
};

export type ScheduledGame = { startTime: number; competition: Competition };

const OPPONENTS = [
  "Team Lindqvist",
  "Granite Girls",
  "Team Okafor",
  "Hack Attack",
  "Team Tremblay",
  "Button Pushers",
  "Team MacLeod",
  "Équipe Bélanger",
  "Team O’Brien",
];

const THURSDAY_LEAGUE: Competition = {
  leagueName: "Thursday Open",
  gameFormat: "fours",
  opponents: OPPONENTS,
  details: { club: SAMPLE_PROFILE.club, team: SAMPLE_PROFILE.team, position: "third" },
};

const DOUBLES_LEAGUE: Competition = {
  leagueName: "Sunday Doubles",
  gameFormat: "doubles",
  opponents: ["Chen / Walsh", "Gagnon / Patel", "Berg / Moreau"],
  details: { club: SAMPLE_PROFILE.club, team: "Double Takeout" },
};

/** By month index; each is played on the first weekend of its month. */
const BONSPIEL_NAMES: Record<number, string> = {
  0: "New Year Spiel",
  2: "Maple Classic",
  10: "Harvest Bonspiel",
};

const MARCH = 2;
const OCTOBER = 9;
const DECEMBER = 11;
const SUNDAY = 0;
const THURSDAY = 4;
const SATURDAY = 6;

function createBonspiel(event: string): Competition {
  return {
    ...THURSDAY_LEAGUE,
    leagueName: null,
    details: { event, club: "Pine Ridge CC", team: SAMPLE_PROFILE.team, position: "second" },
  };
}

/** Returns the games of `day`, latest first. */
function listGamesOfDay(day: Dayjs): ScheduledGame[] {
  function scheduleGames(competition: Competition, hours: number[]): ScheduledGame[] {
    return hours.map((hour) => ({ startTime: day.hour(hour).valueOf(), competition }));
  }

  const isSummer = day.month() > MARCH && day.month() < OCTOBER;
  const isHolidayBreak = day.month() === DECEMBER && day.date() > 21;
  if (isSummer || isHolidayBreak) return [];

  const bonspielName = day.date() <= 7 && BONSPIEL_NAMES[day.month()];
  if (bonspielName && day.day() === SATURDAY)
    return scheduleGames(createBonspiel(bonspielName), [14, 9]);
  if (bonspielName && day.day() === SUNDAY)
    return scheduleGames(createBonspiel(bonspielName), [11]);
  if (day.day() === SUNDAY && day.date() > 14) return scheduleGames(DOUBLES_LEAGUE, [16]);
  return day.day() === THURSDAY ? scheduleGames(THURSDAY_LEAGUE, [19]) : [];
}

/** Returns the `gameCount` games before the day of `now`, latest first: about 50 a season. */
export function listScheduledGames(now: number, gameCount: number): ScheduledGame[] {
  const games: ScheduledGame[] = [];
  // Starting 15 hours back keeps last night's game off Tonight, whatever the time of day.
  let day = dayjs(now).subtract(15, "hour").startOf("day");
  while (games.length < gameCount) {
    day = day.subtract(1, "day");
    games.push(...listGamesOfDay(day));
  }
  return games.slice(0, gameCount);
}
