import type { End, ShotRecord } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useFontScale } from "../../theme";
import { Pill, Text } from "../common";
import { describeEndOutcome } from "./describeEndOutcome";
import { ShotTile } from "./ShotTile";

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

type EndCardProps = {
  end: End;
  isOpen?: boolean;
  onPressShot?: (shot: ShotRecord) => void;
  /** Rendered below the shots. */
  children?: ReactNode;
};

export function EndCard({ end, isOpen = false, onPressShot, children }: EndCardProps) {
  const { t } = useTranslation("game");
  const tileClassName = useFontScale() > MAX_TWO_COLUMN_FONT_SCALE ? "w-full p-1" : "w-1/2 p-1";
  const title = t("end.title", { number: end.number });
  const outcome = describeEndOutcome(t, end, isOpen);

  return (
    <View
      role="group"
      aria-label={title}
      className="gap-2 rounded-card border border-border bg-surface p-3"
    >
      <View className="flex-row items-center gap-2 px-1">
        <Text role="heading" variant="heading" className="grow">
          {title}
        </Text>
        {end.scorer === null ? (
          <Text variant="secondary" className="shrink text-right">
            {outcome}
          </Text>
        ) : (
          <Pill label={outcome} tone={end.scorer === "us" ? "accent" : "neutral"} />
        )}
      </View>
      {end.shots.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {end.shots.map((shot) => (
            <View key={shot.id} className={tileClassName}>
              <ShotTile shot={shot} onPress={onPressShot && (() => onPressShot(shot))} />
            </View>
          ))}
        </View>
      )}
      {isOpen && end.shots.length === 0 && (
        <Text variant="secondary" className="px-1">
          {t("end.noStones")}
        </Text>
      )}
      {children}
    </View>
  );
}
