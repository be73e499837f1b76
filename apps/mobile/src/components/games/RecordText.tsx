import type { ResultCounts } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import type { ComponentProps } from "react";

import { Text } from "../common";
import { formatRecord } from "../game";

type RecordTextProps = ComponentProps<typeof Text> & { results: ResultCounts };

/** Shows "2–1–0" and speaks "2 wins, 1 loss, 0 ties". */
export function RecordText({ results, ...textProps }: RecordTextProps) {
  const { t } = useTranslation("games");
  const spokenCounts = [
    t("record.wins", { count: results.wins }),
    t("record.losses", { count: results.losses }),
    t("record.ties", { count: results.ties }),
  ];

  return (
    <Text aria-label={spokenCounts.join(", ")} {...textProps}>
      {formatRecord(results)}
    </Text>
  );
}
