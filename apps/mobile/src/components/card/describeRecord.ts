import type { ResultCounts } from "@shotstone/domain";
import type { TFunction } from "@shotstone/i18n";

import { describeResultCounts } from "../game";

/** Returns the spoken form of a record, such as "Record: 12 wins, 7 losses, 1 tie". */
export function describeRecord(t: TFunction<"card">, label: string, counts: ResultCounts): string {
  return t("labelledValue", { ns: "common", label, value: describeResultCounts(t, counts) });
}
