import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import Download from "lucide-react-native/icons/download";
import Table from "lucide-react-native/icons/table";
import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";

import { ListGroup, ListRow, Sheet } from "../common";
import { ExportRow } from "./ExportRow";
import { SpreadsheetOptions } from "./SpreadsheetOptions";
import { useFileExport } from "./useFileExport";

/** The Settings rows for backup, restore and CSV export. */
export function DataRows() {
  const { t } = useTranslation("backup");
  const navigation = useNavigation();
  const fileExport = useFileExport();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ExportRow kind="backup" icon={Download} fileExport={fileExport} />
        <ListRow
          icon={Upload}
          title={t("restore.open")}
          onPress={() => navigation.navigate("Restore")}
        />
        <ListRow
          icon={Table}
          title={t("export.spreadsheet")}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <Sheet
        isVisible={isSheetOpen}
        title={t("export.spreadsheet")}
        onClose={() => setIsSheetOpen(false)}
      >
        <SpreadsheetOptions fileExport={fileExport} />
      </Sheet>
    </>
  );
}
