import {
  type GameFormat,
  type GameResult,
  normalizeSearchText,
  splitSearchWords,
} from "@shotstone/domain";

import type { SqlValue } from "../../db/database";
import { getColumnName } from "../store/gameSummaryColumns";

/** Selects final games. A field that is absent or null does not filter. */
export type GameFilter = {
  seasonId?: string | null;
  leagueId?: string | null;
  gameFormat?: GameFormat | null;
  result?: GameResult | null;
  club?: string | null;
  team?: string | null;
  /** The whole name, compared as search compares text. */
  opponent?: string | null;
  /** Every word must occur in the opponent, the event or the notes. */
  search?: string | null;
};

export type SqlCondition = { sql: string; parameters: SqlValue[] };

const EXACT_MATCH_KEYS = ["seasonId", "leagueId", "gameFormat", "result", "club", "team"] as const;

/** Returns the condition on `game_summaries` for `filter`. Every value is a bound parameter. */
export function buildGameCondition(filter: GameFilter): SqlCondition {
  const terms = [{ sql: "status = ?", value: "final" }];
  for (const key of EXACT_MATCH_KEYS) {
    const value = filter[key];
    if (value) terms.push({ sql: `${getColumnName(key)} = ?`, value });
  }
  if (filter.opponent) {
    terms.push({ sql: "opponent_key = ?", value: normalizeSearchText(filter.opponent) });
  }
  for (const word of splitSearchWords(filter.search ?? "")) {
    terms.push({ sql: "instr(search_text, ?) > 0", value: word });
  }
  return {
    sql: terms.map((term) => term.sql).join(" AND "),
    parameters: terms.map((term) => term.value),
  };
}
