import { calculateShooting, GAME_PHASES, type GameCounts } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import { Card } from "../common";
import { ShootingRow } from "../game";

export function GamePhaseCard({ counts }: { counts: GameCounts }) {
  const { t } = useTranslation("card");

  if (calculateShooting(counts).shotCount === 0) return null;
  return (
    <Card title={t("phases.title")}>
      {GAME_PHASES.map((phase) => (
        <ShootingRow
          key={phase}
          label={t(`phases.${phase}`)}
          shooting={calculateShooting(counts, phase)}
        />
      ))}
    </Card>
  );
}
