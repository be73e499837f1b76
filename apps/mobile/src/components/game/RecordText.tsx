import type { ResultCounts } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import type { ComponentProps } from "react";

import { Text } from "../common";
import { describeResultCounts } from "./describeResultCounts";
import { formatRecord } from "./formatRecord";

type RecordTextProps = ComponentProps<typeof Text> & { results: ResultCounts };

/** Shows "2–1–0" and speaks "2 wins, 1 loss, 0 ties". */
export function RecordText({ results, ...textProps }: RecordTextProps) {
  const { t } = useTranslation("card");

  return (
    <Text aria-label={describeResultCounts(t, results)} {...textProps}>
      {formatRecord(results)}
    </Text>
  );
}
