import { useIsFocused } from "@react-navigation/native";
import type { Game } from "@shotstone/domain";
import { useState } from "react";

import { FinishIdleGameDialog } from "./FinishIdleGameDialog";

/** Asks once per launch to finish a game that has had no activity for 12 hours. */
export function StaleGamePrompt({ game }: { game: Game }) {
  const isFocused = useIsFocused();
  const [isDismissed, setIsDismissed] = useState(false);

  return (
    <FinishIdleGameDialog
      game={game}
      isVisible={isFocused && !isDismissed}
      onCancel={() => setIsDismissed(true)}
    />
  );
}
