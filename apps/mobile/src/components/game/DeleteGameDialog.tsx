import { useTranslation } from "@shotstone/i18n";

import { useGameCommand } from "../../queries/gameQueries";
import { ConfirmDialog, useExclusiveAction, useShowToast } from "../common";

type DeleteGameDialogProps = { gameId: string; onClose: () => void; onDeleted?: () => void };

/** Open while mounted. It stays open if the delete fails. */
export function DeleteGameDialog({ gameId, onClose, onDeleted }: DeleteGameDialogProps) {
  const { t } = useTranslation(["recap", "common"]);
  const showToast = useShowToast();
  const command = useGameCommand(gameId);

  const deleteGame = useExclusiveAction<void>(async () => {
    await command.mutateAsync({ type: "deleteGame" });
    onClose();
    showToast(t("delete.done"));
    onDeleted?.();
  });

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t("delete.title")}
      message={t("delete.message")}
      confirmLabel={t("common:actions.delete")}
      isLoading={command.isPending}
      onCancel={onClose}
      onConfirm={deleteGame}
    />
  );
}
