import { SHOT_POINTS } from "../shot/shotRecord";
import { calculatePercent } from "../statistics/ratio";

const MAX_TREND_POINT_COUNT = 60;
const MOVING_AVERAGE_LENGTH = 5;

/** The shooting of a game that has at least one shot. */
export type TrendGame = { startedAt: string; shotCount: number; points: number };

export type TrendPoint = {
  /** The start of the point's first game. */
  startedAt: string;
  percent: number;
  /** The percentage over this point and the four before it. */
  averagePercent: number;
};

export type ShootingTrend = { gamesPerPoint: number; points: TrendPoint[] };

function calculateCombinedPercent(games: TrendGame[]): number {
  const shotCount = games.reduce((total, game) => total + game.shotCount, 0);
  const points = games.reduce((total, game) => total + game.points, 0);
  return calculatePercent(points, shotCount * SHOT_POINTS.perfect) ?? 0;
}

/**
 * Returns one point per game of `games`, which are ordered oldest first. Beyond
 * `MAX_TREND_POINT_COUNT` games, each point covers an equal run of games, give or take one.
 */
export function buildShootingTrend(games: TrendGame[]): ShootingTrend {
  const gamesPerPoint = Math.max(1, Math.ceil(games.length / MAX_TREND_POINT_COUNT));
  const pointCount = Math.ceil(games.length / gamesPerPoint);

  function getFirstGameIndex(pointIndex: number): number {
    return Math.floor((Math.max(0, pointIndex) * games.length) / pointCount);
  }

  const points = Array.from({ length: pointCount }, (_, index) => {
    const endIndex = getFirstGameIndex(index + 1);
    const pointGames = games.slice(getFirstGameIndex(index), endIndex);
    const windowGames = games.slice(getFirstGameIndex(index + 1 - MOVING_AVERAGE_LENGTH), endIndex);
    return {
      startedAt: pointGames[0]?.startedAt ?? "",
      percent: calculateCombinedPercent(pointGames),
      averagePercent: calculateCombinedPercent(windowGames),
    };
  });
  return { gamesPerPoint, points };
}
