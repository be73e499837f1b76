import { calculateShooting } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import type { PlayerCard } from "../../repositories/history/cardRepository";
import { FadeIn, joinLabels, Text } from "../common";
import { ScoreboardPanel, useShootingText } from "../game";
import { describeHouse, formatHouseCaption } from "./houseText";
import { PlayerFigures } from "./PlayerFigures";
import { SeasonChangeLabel } from "./SeasonChangeLabel";
import { ShotHouse } from "./ShotHouse";

function PlayerHeader({ card: { profile, counts, seasonChange } }: { card: PlayerCard }) {
  const { t } = useTranslation("card");
  const shooting = calculateShooting(counts);
  const { percent, shots, accessibilityLabel } = useShootingText(t("shooting"), shooting);
  const affiliation = joinLabels([profile.team, profile.club]);

  return (
    <View className="flex-row items-start gap-3">
      <View className="flex-1 pt-0.5">
        <Text role="heading" variant="figure" numberOfLines={2}>
          {profile.displayName ?? t("unnamedPlayer")}
        </Text>
        {affiliation !== "" && (
          <Text variant="secondary" numberOfLines={2}>
            {affiliation}
          </Text>
        )}
      </View>
      {shooting.shotCount > 0 && (
        <View className="max-w-[45%] items-end">
          <View accessible role="img" aria-label={accessibilityLabel} className="items-end">
            <Text variant="title" color="us">
              {percent}
            </Text>
            <Text variant="caption">{shots}</Text>
          </View>
          {seasonChange && <SeasonChangeLabel change={seasonChange} />}
        </View>
      )}
    </View>
  );
}

export function PlayerPanel({ card }: { card: PlayerCard }) {
  const { t } = useTranslation(["card", "game"]);
  const { counts, filter } = card;

  return (
    <ScoreboardPanel hasRings={false}>
      <PlayerHeader card={card} />
      <View accessible role="img" aria-label={describeHouse(t, counts)} className="-mt-2 gap-1">
        <View className="w-full max-w-[340px] self-center px-5">
          <FadeIn key={JSON.stringify(filter)}>
            <ShotHouse counts={counts} />
          </FadeIn>
        </View>
        <Text variant="caption" className="text-center">
          {formatHouseCaption(t, counts)}
        </Text>
      </View>
      <PlayerFigures counts={counts} />
    </ScoreboardPanel>
  );
}
