import { useTranslation } from "@shotstone/i18n";

import { ConfirmDialog } from "./ConfirmDialog";

type DiscardChangesDialogProps = {
  isVisible: boolean;
  onKeepEditing: () => void;
  onDiscard: () => void;
};

export function DiscardChangesDialog({
  isVisible,
  onKeepEditing,
  onDiscard,
}: DiscardChangesDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={t("form.discardTitle")}
      message={t("form.discardMessage")}
      cancelLabel={t("form.keepEditing")}
      confirmLabel={t("form.discard")}
      onCancel={onKeepEditing}
      onConfirm={onDiscard}
    />
  );
}
