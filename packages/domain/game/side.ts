export const SIDES = ["us", "them"] as const;

export type Side = (typeof SIDES)[number];

export type Score = Record<Side, number>;

export const GAME_RESULTS = ["win", "loss", "tie"] as const;

export type GameResult = (typeof GAME_RESULTS)[number];

export function getOtherSide(side: Side): Side {
  return side === "us" ? "them" : "us";
}

export function getGameResult(score: Score): GameResult {
  if (score.us === score.them) return "tie";
  return score.us > score.them ? "win" : "loss";
}
