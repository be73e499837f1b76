export type GameCommandErrorCode =
  | "gameNotFound"
  | "gameNotLive"
  | "gameNotClosed"
  | "gameNotIdle"
  | "notScoringDevice"
  | "endNotFound"
  | "endIsOpen"
  | "shotNotFound"
  | "invalidPoints"
  | "invalidPlannedEnds";

/** A command that the rules refuse. `code` is the same in TypeScript, Swift and Kotlin. */
export class GameCommandError extends Error {
  readonly code: GameCommandErrorCode;

  constructor(code: GameCommandErrorCode, message: string) {
    super(message);
    this.name = "GameCommandError";
    this.code = code;
  }
}
