import {
  calculateHammerFigures,
  calculateShooting,
  countGames,
  type GameCounts,
  getClosedEnds,
  SHOT_CALLS,
  SHOT_TURNS,
  SHOT_TYPES,
  type Shooting,
  summarizeGame,
} from "@shotstone/domain";
import { getGame } from "@shotstone/mobile/src/repositories/game/gameRepository";
import { sumGames } from "@shotstone/mobile/src/repositories/history/gameSummaryRepository";
import type { LocalStore } from "@shotstone/mobile/src/repositories/store/localStore";

export type Report = Record<string, unknown>;

const SPLITS = ["overall", ...SHOT_CALLS, ...SHOT_TURNS, ...SHOT_TYPES] as const;

function buildSplitReport(counts: GameCounts, field: keyof Shooting): Report {
  return Object.fromEntries(
    SPLITS.map((split) => [split, calculateShooting(counts, split)[field]]),
  );
}

export async function buildGameReport(phone: LocalStore, gameId: string): Promise<Report> {
  const game = await getGame(phone, gameId);
  if (!game) throw new Error(`game ${gameId} did not reach the phone`);

  const counts = summarizeGame(game);
  return {
    pointsFor: counts.pointsFor,
    pointsAgainst: counts.pointsAgainst,
    hammerByEnd: getClosedEnds(game).map((end) => end.hammer),
    shotCount: buildSplitReport(counts, "shotCount"),
    successPercent: buildSplitReport(counts, "percent"),
  };
}

export async function buildLeagueReport(phone: LocalStore, leagueId: string): Promise<Report> {
  const counts = await sumGames(phone, { leagueId });
  const ourFigures = calculateHammerFigures(counts, "us");
  return {
    gameCount: countGames(counts),
    pointsFor: counts.pointsFor,
    pointsAgainst: counts.pointsAgainst,
    stealsFor: ourFigures.steals,
    stealsAgainst: calculateHammerFigures(counts, "them").steals,
    hammerConversion: ourFigures.conversion.percent,
    forceEfficiency: ourFigures.forceEfficiency.percent,
  };
}
