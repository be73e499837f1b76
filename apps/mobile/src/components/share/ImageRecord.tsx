import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { formatRecord } from "../game";
import { ImageDivider } from "./ImageDivider";
import { ImageText } from "./ImageText";
import type { CardImageContent } from "./imageContent";
import { toPoints } from "./imageSize";

const BADGE_STYLE = { width: toPoints(72), height: toPoints(72) };

type ImageRecordProps = Pick<CardImageContent, "counts" | "latestResults">;

export function ImageRecord({ counts, latestResults }: ImageRecordProps) {
  const { t } = useTranslation(["card", "game", "share"]);

  return (
    <View style={{ gap: toPoints(24), marginTop: toPoints(16) }}>
      <ImageDivider />
      <View>
        <View className="flex-row items-center" style={{ gap: toPoints(12) }}>
          <ImageText size={72} fullSizeLength={10} weight="bold" className="flex-1">
            {formatRecord(counts)}
          </ImageText>
          {latestResults.map(({ id, result }) => (
            <View
              key={id}
              className={`items-center justify-center rounded-full ${result === "win" ? "bg-win" : "bg-white/10"}`}
              style={BADGE_STYLE}
            >
              <ImageText size={34} weight="bold" color={result === "win" ? "onWin" : "text"}>
                {t(`game:resultInitial.${result}`)}
              </ImageText>
            </View>
          ))}
        </View>
        <View className="flex-row justify-between">
          <ImageText size={38} color="textSecondary">
            {t("record.title")}
          </ImageText>
          <ImageText size={38} color="textSecondary">
            {t("share:image.latestGames", { count: latestResults.length })}
          </ImageText>
        </View>
      </View>
    </View>
  );
}
