import type { End } from "@shotstone/domain";
import type { TFunction } from "@shotstone/i18n";

/** Returns the confirmation that says how many shots are deleted with the end. */
export function formatDeleteEndQuestion(t: TFunction<"scoring">, { number, shots }: End): string {
  if (shots.length === 0) return t("edit.deleteEndQuestion", { number });
  return t("edit.deleteEndAndShotsQuestion", { number, count: shots.length });
}
