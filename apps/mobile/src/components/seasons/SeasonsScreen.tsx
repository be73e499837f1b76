import { useTranslation } from "@shotstone/i18n";

import { useGroupResults, useSeasonsAndLeagues } from "../../queries/gameGroupQueries";
import { ErrorState, Screen, Skeleton, StackHeader } from "../common";
import { GroupLists } from "./GroupLists";

function SeasonsBody() {
  const groups = useSeasonsAndLeagues();
  const results = useGroupResults();

  if (groups.isError) return <ErrorState onRetry={groups.refetch} />;
  if (results.isError) return <ErrorState onRetry={results.refetch} />;
  if (groups.isPending || results.isPending) return <Skeleton heights={[176, 176]} />;
  return <GroupLists {...groups.data} resultsById={results.data} />;
}

export function SeasonsScreen() {
  const { t } = useTranslation("seasons");
  return (
    <Screen>
      <StackHeader title={t("title")} />
      <SeasonsBody />
    </Screen>
  );
}
