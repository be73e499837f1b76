import type { ResultCounts } from "@shotstone/domain";
import type { TFunction } from "@shotstone/i18n";

/** Returns the spoken form of a record, such as "12 wins, 7 losses, 1 tie". */
export function describeResultCounts(
  t: TFunction<"card">,
  { wins, losses, ties }: ResultCounts,
): string {
  return [
    t("record.wins", { count: wins }),
    t("record.losses", { count: losses }),
    t("record.ties", { count: ties }),
  ].join(", ");
}
