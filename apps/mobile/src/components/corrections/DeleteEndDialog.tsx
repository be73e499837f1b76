import { useNavigation } from "@react-navigation/native";
import type { End, Game } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import { ConfirmDialog, useShowToast } from "../common";
import { useGameWriter } from "../scoring/useGameWriter";
import { formatDeleteEndQuestion } from "./formatDeleteEndQuestion";

type DeleteEndDialogProps = { game: Game; end: End; onClose: () => void };

export function DeleteEndDialog({ game, end, onClose }: DeleteEndDialogProps) {
  const { t } = useTranslation(["scoring", "recap"]);
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { saveCommand } = useGameWriter(game.id);

  function leaveDeletedGame(): void {
    onClose();
    showToast(t("recap:delete.done"));
    navigation.navigate("Tabs", undefined, { pop: true });
  }

  // A closed game with no end appears in no list, so the user is asked to delete it outright.
  if (game.status === "final" && game.ends.length === 1) {
    return (
      <ConfirmDialog
        isVisible
        isDestructive
        title={t("edit.onlyEndQuestion")}
        message={t("edit.onlyEndMessage")}
        confirmLabel={t("recap:delete.action")}
        onCancel={onClose}
        onConfirm={() => saveCommand({ type: "deleteGame" }, leaveDeletedGame)}
      />
    );
  }
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={formatDeleteEndQuestion(t, end)}
      message={t("edit.deleteEndMessage")}
      confirmLabel={t("edit.deleteEnd")}
      onCancel={onClose}
      onConfirm={() => saveCommand({ type: "deleteEnd", endId: end.id }, onClose)}
    />
  );
}
