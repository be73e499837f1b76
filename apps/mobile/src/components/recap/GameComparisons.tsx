import {
  calculateShooting,
  countGames,
  EMPTY_GAME_COUNTS,
  type Game,
  summarizeGame,
} from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import Equal from "lucide-react-native/icons/equal";
import Handshake from "lucide-react-native/icons/handshake";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";

import { useComparisonTotals } from "../../queries/comparisonQueries";
import { ListGroup, ListRow } from "../common";
import { formatRecord } from "../game";
import { useSeasonAndLeagueNames } from "./useSeasonAndLeagueNames";

type SeasonRowProps = { gamePercent: number; seasonPercent: number; seasonName: string };

function SeasonRow({ gamePercent, seasonPercent, seasonName }: SeasonRowProps) {
  const { t } = useTranslation("recap");
  const { formatPercent } = useFormatters();
  const subtitle = t("comparison.seasonDetail", {
    gamePercent: formatPercent(gamePercent),
    seasonPercent: formatPercent(seasonPercent),
    season: seasonName,
  });

  if (gamePercent > seasonPercent) {
    return (
      <ListRow
        icon={TrendingUp}
        iconColor="accent"
        title={t("comparison.above")}
        subtitle={subtitle}
      />
    );
  }
  if (gamePercent < seasonPercent) {
    return <ListRow icon={TrendingDown} title={t("comparison.below")} subtitle={subtitle} />;
  }
  return <ListRow icon={Equal} title={t("comparison.equal")} subtitle={subtitle} />;
}

/** A final game's shooting against its season's average, and the record against its opponent. */
export function GameComparisons({ game }: { game: Game }) {
  const { t } = useTranslation("recap");
  const { data: totals } = useComparisonTotals(game.details);
  const { seasonName } = useSeasonAndLeagueNames(game.details);
  if (!totals || game.status !== "final") return null;

  const shooting = calculateShooting(summarizeGame(game));
  const seasonShooting = calculateShooting(totals.season ?? EMPTY_GAME_COUNTS);
  // The season's total includes this game, so an average needs shots from another one.
  const hasOtherShots = seasonShooting.shotCount > shooting.shotCount;

  const seasonRow = hasOtherShots &&
    seasonName &&
    shooting.percent !== null &&
    seasonShooting.percent !== null && (
      <SeasonRow
        gamePercent={shooting.percent}
        seasonPercent={seasonShooting.percent}
        seasonName={seasonName}
      />
    );
  const opponentRow = totals.opponent && (
    <ListRow
      icon={Handshake}
      title={t("comparison.opponent", {
        record: formatRecord(totals.opponent),
        opponent: game.details.opponent,
      })}
      subtitle={t("comparison.meetings", { count: countGames(totals.opponent) })}
    />
  );

  if (!seasonRow && !opponentRow) return null;
  return (
    <ListGroup>
      {seasonRow}
      {opponentRow}
    </ListGroup>
  );
}
