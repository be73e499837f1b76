import {
  calculateShooting,
  type Game,
  getCurrentEndNumber,
  getGameResult,
  type Side,
  summarizeGame,
} from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { joinLabels } from "../common";
import { getScoreColor, STATUS_CLASS_NAMES } from "../game";
import { ImageFrame } from "./ImageFrame";
import { ImageLinescore } from "./ImageLinescore";
import { ImageMomentum } from "./ImageMomentum";
import { ImageText } from "./ImageText";
import type { GameImageContent } from "./imageContent";
import { toPoints } from "./imageSize";

const TEAM_NAME_PROPS = {
  size: 48,
  weight: "medium",
  fullSizeLength: 30,
  numberOfLines: 4,
} as const;

function GameHeader({ game, names }: GameImageContent) {
  const { t } = useTranslation("game");
  const date = useFormatters().formatLongDate(game.startedAt);
  const status = game.status === "live" ? "live" : getGameResult(game.score);
  const venue = joinLabels([names.event, names.club]);

  return (
    <View className="flex-row items-center" style={{ minHeight: toPoints(96), gap: toPoints(40) }}>
      <View
        className={`justify-center rounded-full ${STATUS_CLASS_NAMES[status]}`}
        style={{ height: toPoints(72), paddingHorizontal: toPoints(32) }}
      >
        <ImageText size={38} weight="bold" color={status === "win" ? "onWin" : "text"}>
          {t(`result.${status}`).toUpperCase()}
        </ImageText>
      </View>
      <View className="flex-1">
        <ImageText size={40} weight="medium" className="text-right">
          {date}
        </ImageText>
        {venue !== "" && (
          <ImageText
            size={34}
            fullSizeLength={44}
            numberOfLines={2}
            color="textSecondary"
            className="text-right"
          >
            {venue}
          </ImageText>
        )}
      </View>
    </View>
  );
}

function TeamScore({ game, side }: { game: Game; side: Side }) {
  return (
    <ImageText
      size={230}
      weight="bold"
      color={getScoreColor(game, side)}
      className={`flex-1 ${side === "us" ? "text-left" : "text-right"}`}
    >
      {game.score[side]}
    </ImageText>
  );
}

function GameScore({ game, names }: GameImageContent) {
  const { t } = useTranslation("game");

  return (
    <View>
      <View className="flex-row items-center" style={{ marginVertical: toPoints(-24) }}>
        <TeamScore game={game} side="us" />
        <ImageText size={52} weight="semibold">
          {game.status === "live"
            ? t("end.title", { number: getCurrentEndNumber(game) })
            : t("scoreboard.final")}
        </ImageText>
        <TeamScore game={game} side="them" />
      </View>
      <View className="flex-row" style={{ gap: toPoints(48) }}>
        <ImageText {...TEAM_NAME_PROPS} className="flex-1 text-left">
          {names.team ?? t("side.us")}
        </ImageText>
        <ImageText {...TEAM_NAME_PROPS} className="flex-1 text-right">
          {names.opponent ?? t("side.them")}
        </ImageText>
      </View>
    </View>
  );
}

function PlayerShooting({ game, names }: GameImageContent) {
  const { t } = useTranslation("share");
  const { formatPercent } = useFormatters();
  const { percent } = calculateShooting(summarizeGame(game));

  if (percent === null) return null;
  return (
    <View className="flex-row items-center" style={{ gap: toPoints(12) }}>
      <ImageText
        size={44}
        fullSizeLength={18}
        numberOfLines={2}
        weight="semibold"
        className="shrink"
      >
        {names.player}
      </ImageText>
      <ImageText size={44} color="textSecondary" className="shrink-0">
        {t("image.shot")}
      </ImageText>
      <ImageText size={44} weight="bold" color="us" className="shrink-0">
        {formatPercent(percent)}
      </ImageText>
    </View>
  );
}

export function GameImage({ content }: { content: GameImageContent }) {
  return (
    <ImageFrame hasRings footer={<PlayerShooting {...content} />}>
      <GameHeader {...content} />
      <GameScore {...content} />
      <View style={{ gap: toPoints(16) }}>
        <ImageLinescore game={content.game} />
        <ImageMomentum game={content.game} />
      </View>
    </ImageFrame>
  );
}
