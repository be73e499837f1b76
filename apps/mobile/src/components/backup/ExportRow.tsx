import { useFormatters, useTranslation } from "@shotstone/i18n";

import { type IconComponent, ListRow, Spinner } from "../common";
import type { ExportKind, FileExport } from "./useFileExport";

type ExportRowProps = {
  kind: ExportKind;
  icon: IconComponent;
  subtitle?: string;
  isEmpty?: boolean;
  fileExport: FileExport;
};

/** Exports the file `kind` when pressed, and shows its progress. */
export function ExportRow({ kind, icon, subtitle, isEmpty = false, fileExport }: ExportRowProps) {
  const { t } = useTranslation("backup");
  const { formatPercent } = useFormatters();
  const { activeKind, percent, exportFile } = fileExport;
  const isActive = activeKind === kind;

  return (
    <ListRow
      icon={icon}
      title={t(`export.${kind}`)}
      subtitle={subtitle}
      value={isActive ? formatPercent(percent) : undefined}
      trailing={isActive ? <Spinner /> : undefined}
      isDisabled={isEmpty || (activeKind !== null && !isActive)}
      onPress={() => exportFile(kind)}
    />
  );
}
