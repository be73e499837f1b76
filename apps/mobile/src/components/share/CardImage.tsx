import { calculateShooting, type GameCounts, SHOT_CALLS, type ShotCall } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { formatHouseCaption } from "../card/houseText";
import { ShotHouse } from "../card/ShotHouse";
import { ShotMarkerIcon } from "../card/ShotMarker";
import { joinLabels } from "../common";
import { HouseIllustration } from "../game";
import { ImageFrame } from "./ImageFrame";
import { ImageRecord } from "./ImageRecord";
import { ImageText } from "./ImageText";
import type { CardImageContent } from "./imageContent";
import { toPoints } from "./imageSize";

const HOUSE_WIDTH = toPoints(680);

function CardHeader({ names, counts }: CardImageContent) {
  const { t } = useTranslation("game");
  const { formatPercent } = useFormatters();
  const { percent, shotCount } = calculateShooting(counts);
  const affiliation = joinLabels([names.team, names.club]);

  return (
    <View className="flex-row items-center" style={{ height: toPoints(176), gap: toPoints(40) }}>
      <View className="flex-1">
        <ImageText size={80} fullSizeLength={12} numberOfLines={3} weight="bold">
          {names.player}
        </ImageText>
        {affiliation !== "" && (
          <ImageText size={40} fullSizeLength={34} numberOfLines={2} color="textSecondary">
            {affiliation}
          </ImageText>
        )}
      </View>
      {shotCount > 0 && (
        <View className="items-end">
          <ImageText size={112} weight="bold" color="us" style={{ marginVertical: toPoints(-14) }}>
            {formatPercent(percent)}
          </ImageText>
          <ImageText size={36} color="textSecondary">
            {t("shotCount", { count: shotCount })}
          </ImageText>
        </View>
      )}
    </View>
  );
}

function CallFigure({ counts, call }: { counts: GameCounts; call: ShotCall }) {
  const { t } = useTranslation("game");
  const { formatPercent } = useFormatters();

  return (
    <View className={`absolute bottom-0 ${call === "draw" ? "left-0" : "right-0 items-end"}`}>
      <ImageText size={72} weight="bold">
        {formatPercent(calculateShooting(counts, call).percent)}
      </ImageText>
      <View className="flex-row items-center" style={{ gap: toPoints(8) }}>
        <ShotMarkerIcon call={call} size={toPoints(30)} />
        <ImageText size={38} color="textSecondary">
          {t(`shooting.split.${call}`)}
        </ImageText>
      </View>
    </View>
  );
}

export function CardImage({ content }: { content: CardImageContent }) {
  const { t } = useTranslation(["card", "game"]);
  const { counts, period, latestResults } = content;
  const hasShots = calculateShooting(counts).shotCount > 0;

  return (
    <ImageFrame
      footer={
        <ImageText
          size={40}
          fullSizeLength={48}
          numberOfLines={2}
          weight="medium"
          color="textSecondary"
        >
          {period}
        </ImageText>
      }
    >
      <CardHeader {...content} />
      <View className="items-center">
        <View style={{ width: HOUSE_WIDTH, marginBottom: toPoints(8) }}>
          {hasShots ? <ShotHouse counts={counts} /> : <HouseIllustration size={HOUSE_WIDTH} />}
        </View>
        {hasShots &&
          SHOT_CALLS.map((call) => <CallFigure key={call} counts={counts} call={call} />)}
      </View>
      {hasShots && (
        <ImageText size={30} color="textSecondary" className="text-center">
          {formatHouseCaption(t, counts)}
        </ImageText>
      )}
      <ImageRecord counts={counts} latestResults={latestResults} />
    </ImageFrame>
  );
}
