import type { ResultCounts } from "@shotstone/domain";
import type { TFunction } from "@shotstone/i18n";

/** Returns the spoken form of a record, such as "Record: 12 wins, 7 losses, 1 tie". */
export function describeRecord(t: TFunction<"card">, label: string, counts: ResultCounts): string {
  return t("record.spoken", {
    label,
    wins: t("record.wins", { ns: "games", count: counts.wins }),
    losses: t("record.losses", { ns: "games", count: counts.losses }),
    ties: t("record.ties", { ns: "games", count: counts.ties }),
  });
}
