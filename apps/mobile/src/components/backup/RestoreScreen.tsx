import { usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";

import type { StackScreenProps } from "../../navigation/routes";
import { StackHeader, useShowToast } from "../common";
import { ChooseBackupStep } from "./ChooseBackupStep";
import { ConfirmRestoreStep } from "./ConfirmRestoreStep";
import { useRestore } from "./useRestore";

export function RestoreScreen({ navigation }: StackScreenProps<"Restore">) {
  const { t } = useTranslation("backup");
  const showToast = useShowToast();
  const { isReading, readError, preview, restoreStatus, percent, chooseFile, restoreBackup } =
    useRestore();

  // The transaction blocks every query, so no other screen could load before it ends.
  usePreventRemove(restoreStatus === "pending", () => showToast(t("restore.cannotLeave")));

  return (
    <>
      <StackHeader title={t("restore.title")} />
      {preview ? (
        <ConfirmRestoreStep
          preview={preview}
          status={restoreStatus}
          percent={percent}
          onRestore={() => restoreBackup(preview)}
          onChooseFile={chooseFile}
          onDone={() => navigation.popTo("Tabs")}
        />
      ) : (
        <ChooseBackupStep
          isReading={isReading}
          percent={percent}
          error={readError}
          onChooseFile={chooseFile}
        />
      )}
    </>
  );
}
