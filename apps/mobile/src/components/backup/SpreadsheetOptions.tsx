import { calculateShooting, countGames } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import List from "lucide-react-native/icons/list";
import Target from "lucide-react-native/icons/target";

import { useAllTimeCounts } from "../../queries/storedGameQueries";
import { ErrorState, ListGroup, Skeleton, Text } from "../common";
import { ExportRow } from "./ExportRow";
import type { FileExport } from "./useFileExport";

export function SpreadsheetOptions({ fileExport }: { fileExport: FileExport }) {
  const { t } = useTranslation("backup");
  const { data: counts, isError, refetch } = useAllTimeCounts();

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!counts) return <Skeleton heights={[170]} />;

  const gameCount = countGames(counts);
  const { shotCount } = calculateShooting(counts);
  return (
    <>
      <ListGroup>
        <ExportRow
          kind="games"
          icon={List}
          subtitle={t("export.gameRows", { count: gameCount })}
          isEmpty={gameCount === 0}
          fileExport={fileExport}
        />
        <ExportRow
          kind="shots"
          icon={Target}
          subtitle={t("export.shotRows", { count: shotCount })}
          isEmpty={shotCount === 0}
          fileExport={fileExport}
        />
      </ListGroup>
      <Text variant="secondary" className="px-1">
        {t(gameCount === 0 ? "export.noGames" : "export.csvExplanation")}
      </Text>
    </>
  );
}
