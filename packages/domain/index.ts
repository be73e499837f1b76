export * from "./backup/backupError";
export {
  formatBackup,
  isDeletion,
  selectBackupRecords,
  serializeBackupRecords,
} from "./backup/backupFormat";
export * from "./backup/parseBackup";
export * from "./backup/planRestore";
export * from "./backup/summarizeRestore";
export * from "./end/endRecord";
export * from "./end/endScore";
export type { End } from "./end/readEnds";
export * from "./game/gameCommand";
export * from "./game/gameCommandError";
export { addPastGame, type PastGameInput, startGame } from "./game/gameLifecycleCommands";
export * from "./game/gameProgress";
export * from "./game/gameRecord";
export * from "./game/gameRecords";
export * from "./game/keepGameLive";
export * from "./game/linescore";
export * from "./game/readGame";
export { isScoredOnOtherDevice } from "./game/reviseGame";
export * from "./game/selectTonightGames";
export * from "./game/side";
export { getUndoTarget, type UndoTarget } from "./game/undoLastAction";
export * from "./gameDetails/gameDetailsDraft";
export * from "./gameDetails/gameDetailsRecord";
export * from "./gameDetails/resolveGameReferences";
export * from "./insights/cardFilter";
export * from "./insights/gameSplits";
export * from "./insights/practiceFocus";
export * from "./insights/seasonChange";
export * from "./insights/shootingTrend";
export * from "./league/leagueCommands";
export * from "./league/leagueInputSchema";
export * from "./league/leagueRecord";
export * from "./league/listSeasonLeagues";
export * from "./profile/profileCommands";
export * from "./profile/profileRecords";
export {
  MAX_NOTES_LENGTH,
  MAX_TEXT_LENGTH,
  RECORD_FORMAT_VERSION,
  textSchema,
} from "./record/fieldSchemas";
export { hasIdentity, type RecordIdentity } from "./record/recordIdentity";
export * from "./record/recordVersion";
export * from "./record/selectNewerRecords";
export * from "./record/syncRecord";
export * from "./season/readSeasonsAndLeagues";
export * from "./season/seasonCommands";
export * from "./season/seasonDates";
export { seasonInputSchema } from "./season/seasonInputSchema";
export * from "./season/seasonRecord";
export * from "./season/suggestNewSeason";
export * from "./shot/shotRecord";
export * from "./statistics/bestEnd";
export * from "./statistics/gameCounts";
export * from "./statistics/gameSummary";
export * from "./statistics/hammerFigures";
export * from "./statistics/momentum";
export * from "./statistics/ratio";
export * from "./statistics/shooting";
export * from "./statistics/summarizeGame";
export * from "./text/compareStrings";
export * from "./text/searchText";
export * from "./text/suggestNames";
export * from "./time/clock";
export * from "./time/localMonth";
export * from "./time/timestamp";
