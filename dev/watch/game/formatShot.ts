import type { ShotCall, ShotTurn } from "@shotstone/domain";

/** Returns, for example, "Hit · Out", or only the call before the turn is chosen. */
export function formatShot({ call, turn }: { call: ShotCall; turn?: ShotTurn }): string {
  const callLabel = call === "draw" ? "Draw" : "Hit";
  return turn ? `${callLabel} · ${turn === "in" ? "In" : "Out"}` : callLabel;
}
