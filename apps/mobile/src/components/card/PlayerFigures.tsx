import {
  calculateShooting,
  countGames,
  type GameCounts,
  SHOT_CALLS,
  type ShotCall,
} from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../common";
import { formatRecord, useShootingText } from "../game";
import { describeRecord } from "./describeRecord";
import { ShotMarkerIcon } from "./ShotMarker";

type FigureProps = {
  value: string;
  label: string;
  detail: string;
  marker?: ReactNode;
  accessibilityLabel: string;
};

function Figure({ value, label, detail, marker, accessibilityLabel }: FigureProps) {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} className="grow items-center">
      <Text variant="figure">{value}</Text>
      <View className="flex-row items-center gap-1">
        {marker}
        <Text variant="secondary" color="text">
          {label}
        </Text>
      </View>
      <Text variant="caption">{detail}</Text>
    </View>
  );
}

function CallFigure({ counts, call }: { counts: GameCounts; call: ShotCall }) {
  const { t } = useTranslation("game");
  const shooting = calculateShooting(counts, call);
  const split = t(`shooting.split.${call}`);
  const { percent, shots, accessibilityLabel } = useShootingText(split, shooting);

  return (
    <Figure
      value={percent}
      label={split}
      detail={shots}
      marker={<ShotMarkerIcon call={call} size={11} />}
      accessibilityLabel={accessibilityLabel}
    />
  );
}

export function PlayerFigures({ counts }: { counts: GameCounts }) {
  const { t } = useTranslation(["card", "games"]);
  const hasShots = calculateShooting(counts).shotCount > 0;

  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3 border-white/10 border-t pt-3">
      {hasShots && SHOT_CALLS.map((call) => <CallFigure key={call} counts={counts} call={call} />)}
      <Figure
        value={formatRecord(counts)}
        label={t("record.title")}
        detail={t("games:gameCount", { count: countGames(counts) })}
        accessibilityLabel={describeRecord(t, t("record.title"), counts)}
      />
    </View>
  );
}
