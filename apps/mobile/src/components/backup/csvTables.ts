import {
  buildLinescore,
  calculateHammerFigures,
  calculateShooting,
  type End,
  type Game,
  type GameCounts,
  getGameResult,
  getLocalDate,
  SHOT_POINTS,
  type ShotRecord,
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

function createTable<Source>(
  columns: Column<Source>[],
  listSources: (game: ExportedGame) => Source[],
): CsvTable {
  return {
    header: columns.map(([title]) => title),
    buildRows: (game) =>
      listSources(game).map((source) => columns.map(([, getValue]) => getValue(source))),
  };
}

function createCommonColumns(t: CsvTranslator): Column<ExportedGame>[] {
  return [
    [t("csv.date"), ({ game }) => getLocalDate(game.startedAt)],
    [t("csv.startTime"), ({ game }) => dayjs(game.startedAt).format("HH:mm")],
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
  return createTable<ExportedGame & { counts: GameCounts }>(
    [
      ...createCommonColumns(t),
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
    (exportedGame) => [{ ...exportedGame, counts: summarizeGame(exportedGame.game) }],
  );
}

/** One row per shot. */
export function createShotsTable(t: CsvTranslator): CsvTable {
  return createTable<ExportedGame & { end: End; shot: ShotRecord }>(
    [
      ...createCommonColumns(t),
      [t("csv.end"), ({ end }) => end.number],
      [t("csv.hammer"), ({ end }) => t(`game:side.${end.hammer}`)],
      [t("csv.shotNumber"), ({ end, shot }) => end.shots.indexOf(shot) + 1],
      [t("csv.call"), ({ shot }) => t(`game:call.${shot.call}`)],
      [t("csv.turn"), ({ shot }) => t(`game:turn.${shot.turn}`)],
      [t("csv.result"), ({ shot }) => t(`game:rating.${shot.result}`)],
      [t("csv.shotPoints"), ({ shot }) => SHOT_POINTS[shot.result]],
      [t("csv.gameId"), ({ game }) => game.id],
    ],
    (exportedGame) =>
      exportedGame.game.ends.flatMap((end) =>
        end.shots.map((shot) => ({ ...exportedGame, end, shot })),
      ),
  );
}
