import { getEndPoints } from "../end/endScore";
import { type End, readEnds } from "../end/readEnds";
import { EMPTY_GAME_DETAILS, type GameDetails } from "../gameDetails/gameDetailsRecord";
import type { ShotRecord } from "../shot/shotRecord";
import type { GameRecord, GameSetup, GameStatus } from "./gameRecord";
import type { GameRecords } from "./gameRecords";
import type { Score, Side } from "./side";

/** A game as it is displayed, derived from its records. */
export type Game = GameSetup & {
  id: string;
  status: GameStatus;
  scoringDeviceId: string;
  startedAt: string;
  endedAt: string | null;
  lastActivityAt: string;
  /** False until the details form has been saved. */
  hasDetails: boolean;
  details: GameDetails;
  ends: End[];
  /** The end in play. A live game lacks one while that end's record is still syncing. */
  openEnd: End | null;
  shots: ShotRecord[];
  score: Score;
};

/** A closed game's stored status is not trusted, because its ends may arrive after it. */
function deriveStatus(game: GameRecord, ends: End[]): GameStatus {
  if (game.status === "live") return "live";
  return ends.length > 0 ? "final" : "abandoned";
}

function findLastActivity(game: GameRecord, ends: End[], shots: ShotRecord[]): string {
  const timestamps = [
    game.startedAt,
    ...ends.map((end) => end.startedAt),
    ...ends.map((end) => end.closedAt ?? end.startedAt),
    ...shots.map((shot) => shot.loggedAt),
  ];
  return timestamps.sort().at(-1) ?? game.startedAt;
}

function sumPoints(ends: End[], side: Side): number {
  return ends.reduce((total, end) => total + getEndPoints(end, side), 0);
}

function pickDetails(details: GameDetails): GameDetails {
  const { opponent, event, sheet, club, team, notes, seasonId, leagueId, position } = details;
  return { opponent, event, sheet, club, team, notes, seasonId, leagueId, position };
}

export function readGame(records: GameRecords): Game {
  const { game } = records;
  const details = records.details?.deleted ? null : records.details;
  const ends = readEnds(records);
  const shots = ends.flatMap((end) => end.shots);
  const lastEnd = ends.at(-1);

  return {
    id: game.id,
    status: deriveStatus(game, ends),
    hammerFirstEnd: game.hammerFirstEnd,
    plannedEnds: game.plannedEnds,
    gameFormat: game.gameFormat,
    scoringDeviceId: game.scoringDeviceId,
    startedAt: game.startedAt,
    endedAt: game.endedAt,
    lastActivityAt: findLastActivity(game, ends, shots),
    hasDetails: details !== null,
    details: details ? pickDetails(details) : EMPTY_GAME_DETAILS,
    ends,
    openEnd: game.status === "live" && lastEnd?.scorer === null ? lastEnd : null,
    shots,
    score: { us: sumPoints(ends, "us"), them: sumPoints(ends, "them") },
  };
}
