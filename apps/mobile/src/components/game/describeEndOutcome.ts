import { type End, isSteal } from "@shotstone/domain";
import type { TFunction } from "@shotstone/i18n";

export function describeEndOutcome(t: TFunction<"game">, end: End, isOpen: boolean): string {
  if (end.scorer === null) return t(isOpen ? "end.inPlay" : "end.notScored");
  if (end.scorer === "blank") return t("end.blank");
  return t(isSteal(end) ? "end.steal" : "end.points", {
    side: t(`side.${end.scorer}`),
    points: end.points,
  });
}
