import {
  buildShootingTrend,
  type CardFilter,
  calculatePercentChange,
  findPracticeFocus,
  findPreviousSeason,
  type GameCounts,
  type GameFormat,
  type GameSplit,
  type GameSummary,
  listFormatOptions,
  type Position,
  type PracticeFocus,
  type PreviousSeason,
  type Profile,
  type ShootingTrend,
  type Side,
  splitByFirstHammer,
  splitByPosition,
  sumGameCounts,
} from "@shotstone/domain";

import { getProfile } from "../shared/profileRepository";
import { loadSeasonsAndLeagues } from "../store/loadSeasonsAndLeagues";
import type { LocalStore } from "../store/localStore";
import { listGameTotals, listTrendGames } from "./cardAggregates";
import { listLatestGames, sumGames } from "./gameSummaryRepository";

const LATEST_GAME_COUNT = 5;

export type SeasonChange = { previousSeasonName: string; percentChange: number };

export type PlayerCard = {
  /** The requested filter, without a deleted season or league or a format that is not offered. */
  filter: CardFilter;
  seasonName: string | null;
  leagueName: string | null;
  formatOptions: readonly GameFormat[];
  profile: Profile;
  counts: GameCounts;
  /** Newest first. */
  latestGames: GameSummary[];
  trend: ShootingTrend;
  seasonChange: SeasonChange | null;
  practiceFocus: PracticeFocus | null;
  firstHammerSplits: GameSplit<Side>[];
  positionSplits: GameSplit<Position>[];
};

async function getLatestSeasonFilter(store: LocalStore): Promise<CardFilter> {
  const [latestGame] = await listLatestGames(store, {}, 1);
  return { seasonId: latestGame?.seasonId ?? null, leagueId: null, gameFormat: null };
}

async function getSeasonChange(
  store: LocalStore,
  counts: GameCounts,
  { name, filter }: PreviousSeason,
): Promise<SeasonChange | null> {
  const percentChange = calculatePercentChange(counts, await sumGames(store, filter));
  return percentChange === null ? null : { previousSeasonName: name, percentChange };
}

/** Returns all that the card shows. A null `requestedFilter` selects the latest game's season. */
export async function getCard(
  store: LocalStore,
  requestedFilter: CardFilter | null,
): Promise<PlayerCard> {
  const seasonsAndLeagues = await loadSeasonsAndLeagues(store.database);
  const selection = requestedFilter ?? (await getLatestSeasonFilter(store));
  const season = seasonsAndLeagues.seasons.find(({ id }) => id === selection.seasonId);
  const league = seasonsAndLeagues.leagues.find(({ id }) => id === selection.leagueId);
  const references = { seasonId: season?.id ?? null, leagueId: league?.id ?? null };

  const totalsOfAllFormats = await listGameTotals(store, references);
  const formatOptions = listFormatOptions(totalsOfAllFormats);
  const gameFormat = formatOptions.find((format) => format === selection.gameFormat) ?? null;
  const totalsList = totalsOfAllFormats.filter(
    (totals) => !gameFormat || totals.gameFormat === gameFormat,
  );

  const filter = { ...references, gameFormat };
  const counts = sumGameCounts(totalsList);
  const previousSeason = findPreviousSeason(filter, seasonsAndLeagues);
  return {
    filter,
    seasonName: season?.name ?? null,
    leagueName: league?.name ?? null,
    formatOptions,
    profile: await getProfile(store),
    counts,
    latestGames: await listLatestGames(store, filter, LATEST_GAME_COUNT),
    trend: buildShootingTrend(await listTrendGames(store, filter)),
    seasonChange: previousSeason && (await getSeasonChange(store, counts, previousSeason)),
    practiceFocus: findPracticeFocus(counts),
    firstHammerSplits: splitByFirstHammer(totalsList),
    positionSplits: splitByPosition(totalsList),
  };
}
