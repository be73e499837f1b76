import { BackupError } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Upload from "lucide-react-native/icons/upload";

import { Button, EmptyState, Screen, Text, useAnnouncement } from "../common";
import { TaskProgress } from "./TaskProgress";

type ChooseBackupStepProps = {
  isReading: boolean;
  percent: number;
  error: Error | null;
  onChooseFile: () => void;
};

function ReadError({ error }: { error: Error }) {
  const { t } = useTranslation("backup");
  const backupError = error instanceof BackupError ? error : null;
  const code = backupError?.code ?? "unreadable";
  const title = t(`errors.${code}.title`);
  useAnnouncement(title);

  return (
    <EmptyState
      icon={TriangleAlert}
      title={title}
      message={t(`errors.${code}.message`, { ...backupError?.location })}
    >
      <Text role="alert" weight="medium" className="text-center">
        {t("errors.nothingChanged")}
      </Text>
    </EmptyState>
  );
}

export function ChooseBackupStep({
  isReading,
  percent,
  error,
  onChooseFile,
}: ChooseBackupStepProps) {
  const { t } = useTranslation("backup");
  // Progress stays at 0 for as long as the system's picker is open.
  const footer =
    isReading && percent > 0 ? (
      <TaskProgress label={t("restore.reading")} percent={percent} />
    ) : (
      <Button
        label={t(error ? "restore.chooseAnother" : "restore.choose")}
        isLoading={isReading}
        onPress={onChooseFile}
      />
    );

  return (
    <Screen footer={footer}>
      {error ? (
        <ReadError error={error} />
      ) : (
        <EmptyState
          icon={Upload}
          title={t("restore.intro.title")}
          message={t("restore.intro.message")}
        />
      )}
    </Screen>
  );
}
