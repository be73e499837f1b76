/** Every statistic derives from these counts, which add up over any set of games. */
export const GAME_COUNT_KEYS = [
  "wins",
  "losses",
  "ties",
  "pointsFor",
  "pointsAgainst",
  // Shots and their rating points, by call and turn.
  "drawInShots",
  "drawInPoints",
  "drawOutShots",
  "drawOutPoints",
  "hitInShots",
  "hitInPoints",
  "hitOutShots",
  "hitOutPoints",
  // The same by third of the game.
  "earlyShots",
  "earlyPoints",
  "middleShots",
  "middlePoints",
  "lateShots",
  "latePoints",
  // Shots by result and call.
  "perfectDraws",
  "goodDraws",
  "fairDraws",
  "poorDraws",
  "missDraws",
  "perfectHits",
  "goodHits",
  "fairHits",
  "poorHits",
  "missHits",
  // Closed ends by the side with the hammer and what became of it.
  "usHammerConverted",
  "usHammerForced",
  "usHammerBlanked",
  "usHammerStolen",
  "themHammerConverted",
  "themHammerForced",
  "themHammerBlanked",
  "themHammerStolen",
] as const;

export type GameCountKey = (typeof GAME_COUNT_KEYS)[number];

export type GameCounts = Record<GameCountKey, number>;

/** A won–lost–tied record. */
export type ResultCounts = Pick<GameCounts, "wins" | "losses" | "ties">;

export const EMPTY_GAME_COUNTS = Object.fromEntries(
  GAME_COUNT_KEYS.map((key) => [key, 0]),
) as Readonly<GameCounts>;

export function sumGameCounts(countsList: GameCounts[]): GameCounts {
  const total = { ...EMPTY_GAME_COUNTS };
  for (const counts of countsList) {
    for (const key of GAME_COUNT_KEYS) total[key] += counts[key];
  }
  return total;
}

export function countGames({ wins, losses, ties }: ResultCounts): number {
  return wins + losses + ties;
}
