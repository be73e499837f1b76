import { useFormatters, useTranslation } from "@shotstone/i18n";
import type { MutationStatus } from "@tanstack/react-query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import type { RestorePreview } from "../../repositories/backup/restoreRepository";
import { Banner, Button, EmptyState, Screen, SectionHeader, Text } from "../common";
import { ScoreboardPanel } from "../game";
import { RestoreSummaryList } from "./RestoreSummaryList";
import { TaskProgress } from "./TaskProgress";

type ConfirmRestoreStepProps = {
  preview: RestorePreview;
  status: MutationStatus;
  percent: number;
  onRestore: () => void;
  onChooseFile: () => void;
  onDone: () => void;
};

function RestoreActions({ status, percent, onRestore, onChooseFile }: ConfirmRestoreStepProps) {
  const { t } = useTranslation(["backup", "common"]);

  if (status === "pending")
    return <TaskProgress label={t("restore.restoring")} percent={percent} />;
  if (status === "error") {
    return (
      <>
        <Banner tone="danger" icon={TriangleAlert} message={t("restore.failed")} />
        <Button label={t("common:actions.retry")} onPress={onRestore} />
      </>
    );
  }
  return (
    <>
      <Button label={t("restore.confirm")} onPress={onRestore} />
      <Button variant="link" label={t("restore.chooseAnother")} onPress={onChooseFile} />
    </>
  );
}

export function ConfirmRestoreStep(props: ConfirmRestoreStepProps) {
  const { t } = useTranslation(["backup", "common"]);
  const { formatLongDate } = useFormatters();
  const { fileName, createdAt, summary } = props.preview;
  const hasChanges = Object.values(summary).some((count) => count > 0);

  if (!hasChanges || props.status === "success") {
    const outcome = hasChanges ? "restored" : "unchanged";
    return (
      <Screen footer={<Button label={t("common:actions.done")} onPress={props.onDone} />}>
        <EmptyState
          icon={CircleCheck}
          title={t(`restore.${outcome}.title`)}
          message={t(`restore.${outcome}.message`)}
        >
          {hasChanges && <RestoreSummaryList summary={summary} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen footer={<RestoreActions {...props} />}>
      <ScoreboardPanel>
        <View accessible className="gap-1 py-1">
          <Text variant="secondary" weight="semibold" color="accent">
            {t("restore.savedOn")}
          </Text>
          <Text variant="title">{formatLongDate(createdAt)}</Text>
          <Text variant="secondary">{fileName}</Text>
        </View>
      </ScoreboardPanel>
      <SectionHeader title={t("restore.changes")} />
      <RestoreSummaryList summary={summary} />
      <Text variant="secondary" className="px-1">
        {t("restore.explanation")}
      </Text>
    </Screen>
  );
}
