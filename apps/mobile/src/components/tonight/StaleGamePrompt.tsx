import type { Game } from "@shotstone/domain";
import { useState } from "react";

import { useCanPresentModal } from "../common";
import { FinishIdleGameDialog } from "./FinishIdleGameDialog";

/** Asks once per launch to finish a game that has had no activity for 12 hours. */
export function StaleGamePrompt({ game }: { game: Game }) {
  const canPresentModal = useCanPresentModal();
  const [isDismissed, setIsDismissed] = useState(false);

  return (
    <FinishIdleGameDialog
      game={game}
      isVisible={canPresentModal && !isDismissed}
      onCancel={() => setIsDismissed(true)}
    />
  );
}
