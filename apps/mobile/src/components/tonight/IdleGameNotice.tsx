import { type Game, getActivityState, MINUTE_MS } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";

import { Banner } from "../common";
import { useCurrentTime } from "../game";
import { FinishIdleGameDialog } from "./FinishIdleGameDialog";

function FinishGameBanner({ game }: { game: Game }) {
  const { t } = useTranslation(["tonight", "game"]);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Banner
        icon={Hourglass}
        message={t("idle")}
        action={{ label: t("game:finish.action"), onPress: () => setIsConfirming(true) }}
      />
      <FinishIdleGameDialog
        game={game}
        isVisible={isConfirming}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function IdleGameNotice({ game }: { game: Game }) {
  const now = useCurrentTime(MINUTE_MS);
  return getActivityState(game, now) === "active" ? null : <FinishGameBanner game={game} />;
}
