const COUNT_COLUMNS = [
  "wins",
  "losses",
  "ties",
  "points_for",
  "points_against",
  "draw_in_shots",
  "draw_in_points",
  "draw_out_shots",
  "draw_out_points",
  "hit_in_shots",
  "hit_in_points",
  "hit_out_shots",
  "hit_out_points",
  "early_shots",
  "early_points",
  "middle_shots",
  "middle_points",
  "late_shots",
  "late_points",
  "perfect_draws",
  "good_draws",
  "fair_draws",
  "poor_draws",
  "miss_draws",
  "perfect_hits",
  "good_hits",
  "fair_hits",
  "poor_hits",
  "miss_hits",
  "us_hammer_converted",
  "us_hammer_forced",
  "us_hammer_blanked",
  "us_hammer_stolen",
  "them_hammer_converted",
  "them_hammer_forced",
  "them_hammer_blanked",
  "them_hammer_stolen",
];

const COUNT_COLUMN_DEFINITIONS = COUNT_COLUMNS.map((column) => `${column} INTEGER NOT NULL`).join(
  ", ",
);

const GROUP_COLUMNS = [
  "status",
  "season_id",
  "league_id",
  "game_format",
  "position",
  "hammer_first_end",
];

/** Returns the trigger statement that adds `row` to its group's totals, or subtracts it. */
function buildTotalsUpsert(sign: "+" | "-", row: "NEW" | "OLD"): string {
  const group = GROUP_COLUMNS.map((column) => `${row}.${column}`).join(", ");
  const counts = COUNT_COLUMNS.map((column) => `${sign}${row}.${column}`).join(", ");
  const sums = COUNT_COLUMNS.map((column) => `${column} = ${column} + excluded.${column}`);
  return `INSERT INTO game_totals VALUES (json_array(${group}), ${group}, ${counts})
          ON CONFLICT DO UPDATE SET ${sums.join(", ")};`;
}

const INITIAL_SCHEMA = `
  -- The newest known version of every record. All other game data derives from this table.
  CREATE TABLE records (
    id TEXT PRIMARY KEY,
    record_type TEXT NOT NULL,
    game_id TEXT,
    updated_at TEXT NOT NULL,
    device_id TEXT NOT NULL,
    payload TEXT NOT NULL
  ) STRICT;
  CREATE INDEX records_by_game ON records (game_id);

  -- One row per live or final game, rewritten in the transaction that changes the game.
  CREATE TABLE game_summaries (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    result TEXT NOT NULL,
    started_at TEXT NOT NULL,
    finished_at TEXT NOT NULL,
    scoring_device_id TEXT NOT NULL,
    game_format TEXT NOT NULL,
    hammer_first_end TEXT NOT NULL,
    season_id TEXT,
    league_id TEXT,
    position TEXT,
    ${COUNT_COLUMN_DEFINITIONS},
    opponent TEXT,
    event TEXT,
    club TEXT,
    team TEXT,
    opponent_key TEXT,
    saved_references TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT;
  -- The counts let the card read its trend from the index alone.
  CREATE INDEX game_summaries_by_start ON game_summaries (
    status, started_at, id, draw_in_shots, draw_in_points, draw_out_shots, draw_out_points,
    hit_in_shots, hit_in_points, hit_out_shots, hit_out_points
  );
  CREATE INDEX game_summaries_by_season ON game_summaries (season_id, status, started_at, id);
  CREATE INDEX game_summaries_by_opponent ON game_summaries (opponent_key, status);

  -- The sums of game_summaries by group, so that the card adds a few rows per season, not every game.
  -- group_key stands in for a composite key, in which NULLs would never conflict.
  CREATE TABLE game_totals (
    group_key TEXT PRIMARY KEY,
    ${GROUP_COLUMNS.map((column) => `${column} TEXT`).join(", ")},
    ${COUNT_COLUMN_DEFINITIONS}
  ) STRICT;
  CREATE TRIGGER game_totals_after_insert AFTER INSERT ON game_summaries
    BEGIN ${buildTotalsUpsert("+", "NEW")} END;
  CREATE TRIGGER game_totals_after_delete AFTER DELETE ON game_summaries
    BEGIN ${buildTotalsUpsert("-", "OLD")} END;
  CREATE TRIGGER game_totals_after_update AFTER UPDATE ON game_summaries
    BEGIN ${buildTotalsUpsert("-", "OLD")} ${buildTotalsUpsert("+", "NEW")} END;

  CREATE TABLE sync_queue (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    record_id TEXT NOT NULL UNIQUE,
    is_refused INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX sync_queue_refused ON sync_queue (is_refused) WHERE is_refused;

  -- During a full listing, the local records that no page has contained yet.
  CREATE TABLE unlisted_records (record_id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  -- From a restore until the next completed pull, the records that an earlier deletion must not remove.
  CREATE TABLE restored_records (record_id TEXT PRIMARY KEY, restored_at TEXT NOT NULL) STRICT;

  -- Pulled payloads that failed validation. An oversized payload is counted but stored as NULL.
  CREATE TABLE rejected_records (digest TEXT PRIMARY KEY, payload TEXT) STRICT;

  CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
`;

/** Entry n migrates `user_version` n to n + 1. A released entry never changes; append a new one. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
