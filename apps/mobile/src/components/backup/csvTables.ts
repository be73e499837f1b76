import {
  buildLinescore,
  calculateHammerFigures,
  calculateShooting,
  type End,
  type Game,
  type GameCounts,
  getFinishedAt,
  getGameResult,
  getLocalDate,
  hasStartTime,
  SHOT_CALLS,
  SHOT_POINTS,
  SHOT_RESULTS,
  SHOT_TURNS,
  type ShotRecord,
  SIDES,
  type Side,
  summarizeGame,
} from "@shotstone/domain";
import type { TFunction } from "@shotstone/i18n";
import dayjs from "dayjs";

import type { CsvValue } from "./formatCsv";

export type CsvTranslator = TFunction<["backup", "game"]>;

/** A final game with the names of its season and league. */
export type ExportedGame = { game: Game; seasonName: string | null; leagueName: string | null };

export type CsvTable = { header: string[]; buildRows(game: ExportedGame): CsvValue[][] };

type Column<Source> = [title: string, getValue: (source: Source) => CsvValue];

/** Each row starts with the game's common columns, which are computed once per game. */
function createTable<Source>(
  t: CsvTranslator,
  columns: Column<Source>[],
  listSources: (game: Game) => Source[],
): CsvTable {
  const commonColumns = createCommonColumns(t);
  return {
    header: [...commonColumns, ...columns].map(([title]) => title),
    buildRows(exportedGame) {
      const commonValues = commonColumns.map(([, getValue]) => getValue(exportedGame));
      return listSources(exportedGame.game).map((source) => [
        ...commonValues,
        ...columns.map(([, getValue]) => getValue(source)),
      ]);
    },
  };
}

/** Translates each value once, because a translation per cell would dominate a large export. */
function createLabels<Value extends string>(
  values: readonly Value[],
  translateValue: (value: Value) => string,
): Record<Value, string> {
  return Object.fromEntries(values.map((value) => [value, translateValue(value)])) as Record<
    Value,
    string
  >;
}

function formatStartTime(game: Game): string | null {
  return hasStartTime(game, getFinishedAt(game)) ? dayjs(game.startedAt).format("HH:mm") : null;
}

function createCommonColumns(t: CsvTranslator): Column<ExportedGame>[] {
  return [
    [t("csv.date"), ({ game }) => getLocalDate(game.startedAt)],
    [t("csv.startTime"), ({ game }) => formatStartTime(game)],
    [t("csv.opponent"), ({ game }) => game.details.opponent],
    [t("csv.event"), ({ game }) => game.details.event],
    [t("csv.season"), ({ seasonName }) => seasonName],
    [t("csv.league"), ({ leagueName }) => leagueName],
    [t("csv.format"), ({ game }) => t(`game:gameFormat.${game.gameFormat}`)],
    [
      t("csv.position"),
      ({ game }) => game.details.position && t(`game:position.${game.details.position}`),
    ],
  ];
}

function formatEnds(game: Game, side: Side): string {
  return buildLinescore(game)
    .map((column) => column[side].text)
    .join(" ");
}

/** One row per game. The score takes two columns, because a spreadsheet reads 8-4 as a date. */
export function createGamesTable(t: CsvTranslator): CsvTable {
  return createTable<{ game: Game; counts: GameCounts }>(
    t,
    [
      [t("csv.result"), ({ game }) => t(`game:result.${getGameResult(game.score)}`)],
      [t("csv.pointsFor"), ({ game }) => game.score.us],
      [t("csv.pointsAgainst"), ({ game }) => game.score.them],
      [t("csv.endsFor"), ({ game }) => formatEnds(game, "us")],
      [t("csv.endsAgainst"), ({ game }) => formatEnds(game, "them")],
      [t("csv.firstHammer"), ({ game }) => t(`game:side.${game.hammerFirstEnd}`)],
      [t("csv.shotCount"), ({ counts }) => calculateShooting(counts).shotCount],
      [t("csv.shotPoints"), ({ counts }) => calculateShooting(counts).points],
      [t("csv.shootingPercent"), ({ counts }) => calculateShooting(counts).percent],
      [t("csv.drawPercent"), ({ counts }) => calculateShooting(counts, "draw").percent],
      [t("csv.hitPercent"), ({ counts }) => calculateShooting(counts, "hit").percent],
      [
        t("csv.conversionPercent"),
        ({ counts }) => calculateHammerFigures(counts, "us").conversion.percent,
      ],
      [t("csv.forces"), ({ counts }) => calculateHammerFigures(counts, "us").forces],
      [t("csv.stealsFor"), ({ counts }) => calculateHammerFigures(counts, "us").steals],
      [t("csv.stealsAgainst"), ({ counts }) => calculateHammerFigures(counts, "them").steals],
      [t("csv.team"), ({ game }) => game.details.team],
      [t("csv.club"), ({ game }) => game.details.club],
      [t("csv.sheet"), ({ game }) => game.details.sheet],
      [t("csv.notes"), ({ game }) => game.details.notes],
      [t("csv.gameId"), ({ game }) => game.id],
    ],
    (game) => [{ game, counts: summarizeGame(game) }],
  );
}

/** One row per shot. */
export function createShotsTable(t: CsvTranslator): CsvTable {
  const sideLabels = createLabels(SIDES, (side) => t(`game:side.${side}`));
  const callLabels = createLabels(SHOT_CALLS, (call) => t(`game:call.${call}`));
  const turnLabels = createLabels(SHOT_TURNS, (turn) => t(`game:turn.${turn}`));
  const resultLabels = createLabels(SHOT_RESULTS, (result) => t(`game:rating.${result}`));

  return createTable<{ game: Game; end: End; shot: ShotRecord }>(
    t,
    [
      [t("csv.end"), ({ end }) => end.number],
      [t("csv.hammer"), ({ end }) => sideLabels[end.hammer]],
      [t("csv.shotNumber"), ({ end, shot }) => end.shots.indexOf(shot) + 1],
      [t("csv.call"), ({ shot }) => callLabels[shot.call]],
      [t("csv.turn"), ({ shot }) => turnLabels[shot.turn]],
      [t("csv.result"), ({ shot }) => resultLabels[shot.result]],
      [t("csv.shotPoints"), ({ shot }) => SHOT_POINTS[shot.result]],
      [t("csv.gameId"), ({ game }) => game.id],
    ],
    (game) => game.ends.flatMap((end) => end.shots.map((shot) => ({ game, end, shot }))),
  );
}
