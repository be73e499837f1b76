import { calculateShooting, GAME_PHASES, type GameCounts, type GamePhase } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Card } from "../common";
import { useShootingText } from "../game";
import { FigureTile } from "./FigureTile";

function PhaseTile({ counts, phase }: { counts: GameCounts; phase: GamePhase }) {
  const { t } = useTranslation("card");
  const label = t(`phases.${phase}`);
  const shooting = calculateShooting(counts, phase);
  const { percent, shots, accessibilityLabel } = useShootingText(label, shooting);

  return (
    <FigureTile
      label={label}
      value={percent}
      detail={shots}
      accessibilityLabel={accessibilityLabel}
    />
  );
}

export function GamePhaseCard({ counts }: { counts: GameCounts }) {
  const { t } = useTranslation("card");

  if (calculateShooting(counts).shotCount === 0) return null;
  return (
    <Card title={t("phases.title")}>
      <View className="flex-row gap-1.5">
        {GAME_PHASES.map((phase) => (
          <PhaseTile key={phase} counts={counts} phase={phase} />
        ))}
      </View>
    </Card>
  );
}
