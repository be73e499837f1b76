import type { Game } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Text } from "../common";
import { GameClocks } from "./GameClocks";
import { Linescore } from "./Linescore";
import { LinescoreLegend } from "./LinescoreLegend";
import { ScoreboardPanel } from "./ScoreboardPanel";
import { ScoreSummary } from "./ScoreSummary";
import { StatusPill } from "./StatusPill";

/** A longer value, such as "Sheet C" or "North rink", already reads as a name. */
const MAX_SHEET_CODE_LENGTH = 3;

function DateAndSheet({ game }: { game: Game }): string {
  const { t } = useTranslation("game");
  const date = useFormatters().formatShortDate(game.startedAt);
  const { sheet } = game.details;

  if (sheet === null) return date;
  return `${date} · ${sheet.length <= MAX_SHEET_CODE_LENGTH ? t("sheet", { sheet }) : sheet}`;
}

type ScoreboardProps = {
  game: Game;
  hasLegend?: boolean;
};

export function Scoreboard({ game, hasLegend = false }: ScoreboardProps) {
  const Caption = game.status === "live" ? GameClocks : DateAndSheet;

  return (
    <ScoreboardPanel>
      <View className="-mb-1 flex-row items-center gap-2">
        <StatusPill game={game} />
        <Text variant="secondary" numberOfLines={2} className="flex-1 text-right">
          <Caption game={game} />
        </Text>
      </View>
      <ScoreSummary game={game} />
      <Linescore game={game} />
      {hasLegend && <LinescoreLegend />}
    </ScoreboardPanel>
  );
}
