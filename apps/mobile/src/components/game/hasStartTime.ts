import type { GameSummary } from "@shotstone/domain";

type GameTimes = Pick<GameSummary, "status" | "startedAt" | "finishedAt">;

/** A past game is entered by date alone, and is stored with no duration. */
export function hasStartTime({ status, startedAt, finishedAt }: GameTimes): boolean {
  return status === "live" || finishedAt !== startedAt;
}
