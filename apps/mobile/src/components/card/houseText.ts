import {
  calculateShooting,
  type GameCounts,
  getResultCountKey,
  SHOT_RESULTS,
  type ShotCall,
} from "@shotstone/domain";
import type { TFunction } from "@shotstone/i18n";

import { calculateShotsPerDot } from "./houseLayout";

type Translate = TFunction<["card", "game"]>;

export function formatHouseCaption(t: Translate, counts: GameCounts): string {
  if (calculateShooting(counts).shotCount === 0) return t("house.noShots");
  return t("house.caption", { count: calculateShotsPerDot(counts) });
}

function describeResults(t: Translate, counts: GameCounts, call: ShotCall): string {
  return SHOT_RESULTS.map(
    (result) => `${t(`game:rating.${result}`)} ${counts[getResultCountKey(call, result)]}`,
  ).join(", ");
}

/** Returns the house's spoken summary, which gives exact counts whatever the scale of its dots. */
export function describeHouse(t: Translate, counts: GameCounts): string {
  if (calculateShooting(counts).shotCount === 0) return t("house.noShots");
  return t("house.summary", {
    draws: describeResults(t, counts, "draw"),
    hits: describeResults(t, counts, "hit"),
  });
}
