import { getLocalDate } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { useMutation } from "@tanstack/react-query";
import { getLocales } from "expo-localization";

import { useDevice } from "../../device/DeviceProvider";
import { createBackup } from "../../repositories/backup/backupRepository";
import type { TextFile } from "../../services/appServices";
import { useServices } from "../../services/ServicesContext";
import { useExclusiveAction, useShowToast } from "../common";
import { createCsvExport } from "./createCsvExport";
import { createGamesTable, createShotsTable } from "./csvTables";
import { getCsvDelimiter } from "./formatCsv";
import { useProgressPercent } from "./useProgressPercent";

export type ExportKind = "backup" | "games" | "shots";

export type FileExport = {
  /** The file that is being built or shared. */
  activeKind: ExportKind | null;
  percent: number;
  exportFile(kind: ExportKind): void;
};

/** Builds one file at a time and hands it to the system share sheet. */
export function useFileExport(): FileExport {
  const { t } = useTranslation(["backup", "game"]);
  const { store } = useDevice();
  const { clock, shareSheet } = useServices();
  const showToast = useShowToast();
  const { percent, setProgress } = useProgressPercent();

  async function createFile(kind: ExportKind): Promise<TextFile> {
    const fileName = t(`fileNames.${kind}`, { date: getLocalDate(clock.getTime()) });
    if (kind === "backup") {
      const content = await createBackup(store, setProgress);
      return { fileName, mimeType: "application/json", content };
    }
    const table = kind === "games" ? createGamesTable(t) : createShotsTable(t);
    const delimiter = getCsvDelimiter(getLocales()[0].decimalSeparator);
    const content = await createCsvExport(store, table, delimiter, setProgress);
    return { fileName, mimeType: "text/csv", content };
  }

  const mutation = useMutation({
    mutationFn: async (kind: ExportKind) => shareSheet.shareTextFile(await createFile(kind)),
    meta: { hasOwnErrorMessage: true },
    onMutate: () => setProgress(0),
    onError: () => showToast(t("export.failed"), "error"),
  });
  const exportFile = useExclusiveAction(mutation.mutateAsync);

  return { activeKind: mutation.isPending ? mutation.variables : null, percent, exportFile };
}
