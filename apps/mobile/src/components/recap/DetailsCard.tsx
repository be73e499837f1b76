import type { Game } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Card, Text } from "../common";
import { useSeasonAndLeagueNames } from "./useSeasonAndLeagueNames";

function DetailRow({ label, value }: { label: string; value: string | null | undefined }) {
  if (!value) return null;
  return (
    <View accessible className="flex-row gap-4">
      <Text size={15} color="textSecondary">
        {label}
      </Text>
      <Text size={15} weight="medium" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}

export function DetailsCard({ game }: { game: Game }) {
  const { t } = useTranslation(["recap", "game"]);
  const { formatLongDate } = useFormatters();
  const { seasonName, leagueName } = useSeasonAndLeagueNames(game.details);
  const { opponent, event, sheet, club, team, position } = game.details;
  const format = t("details.formatValue", {
    gameFormat: t(`game:gameFormat.${game.gameFormat}`),
    plannedEnds: game.plannedEnds,
  });

  return (
    <Card title={t("details.title")}>
      <DetailRow label={t("details.date")} value={formatLongDate(game.startedAt)} />
      <DetailRow label={t("details.opponent")} value={opponent} />
      <DetailRow label={t("details.event")} value={event} />
      <DetailRow label={t("details.club")} value={club} />
      <DetailRow label={t("details.sheet")} value={sheet} />
      <DetailRow label={t("details.team")} value={team} />
      <DetailRow label={t("details.position")} value={position && t(`game:position.${position}`)} />
      <DetailRow label={t("details.season")} value={seasonName} />
      <DetailRow label={t("details.league")} value={leagueName} />
      <DetailRow label={t("details.format")} value={format} />
    </Card>
  );
}
