import { calculateShooting, type GameCounts, SHOT_CALLS, type ShotCall } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { formatHouseCaption } from "../card/houseText";
import { joinLabels } from "../card/joinLabels";
import { ShotHouse } from "../card/ShotHouse";
import { ShotMarkerIcon } from "../card/ShotMarker";
import { ImageFrame } from "./ImageFrame";
import { ImageRecord } from "./ImageRecord";
import { ImageText } from "./ImageText";
import type { CardImageContent } from "./imageContent";
import { toPoints } from "./imageSize";

const MAX_ONE_LINE_NAME_LENGTH = 16;

function CardHeader({ names, counts }: CardImageContent) {
  const { t } = useTranslation("game");
  const { formatPercent } = useFormatters();
  const { percent, shotCount } = calculateShooting(counts);
  const isNameLong = names.player.length > MAX_ONE_LINE_NAME_LENGTH;

  return (
    <View className="flex-row items-center" style={{ height: toPoints(176), gap: toPoints(40) }}>
      <View className="flex-1">
        <ImageText size={isNameLong ? 52 : 80} weight="bold" numberOfLines={isNameLong ? 2 : 1}>
          {names.player}
        </ImageText>
        <ImageText size={40} color="textSecondary">
          {joinLabels([names.team, names.club])}
        </ImageText>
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
        <ImageText size={40} weight="medium" color="textSecondary" numberOfLines={2}>
          {period}
        </ImageText>
      }
    >
      <CardHeader {...content} />
      <View className="items-center">
        <View style={{ width: toPoints(680) }}>
          <ShotHouse counts={counts} />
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
