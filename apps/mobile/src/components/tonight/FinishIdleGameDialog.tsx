import type { Game } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";

import { useGameCommand } from "../../queries/gameQueries";
import { ConfirmDialog, useExclusiveAction } from "../common";
import { formatFinishQuestion } from "../game";

type FinishIdleGameDialogProps = { game: Game; isVisible: boolean; onCancel: () => void };

/** Its parent unmounts it once `game` is no longer live. */
export function FinishIdleGameDialog({ game, isVisible, onCancel }: FinishIdleGameDialogProps) {
  const { t } = useTranslation(["game", "tonight"]);
  const { formatShortDate, formatTime } = useFormatters();
  const command = useGameCommand(game.id);
  const runCommand = useExclusiveAction(command.mutateAsync);

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={formatFinishQuestion(t, game)}
      message={t("tonight:finishMessage", {
        date: formatShortDate(game.lastActivityAt),
        time: formatTime(game.lastActivityAt),
      })}
      cancelLabel={t("tonight:notNow")}
      confirmLabel={t("finish.action")}
      isLoading={command.isPending}
      onCancel={onCancel}
      onConfirm={() => runCommand({ type: "finishGame" })}
    />
  );
}
