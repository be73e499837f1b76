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
    wins INTEGER NOT NULL,
    losses INTEGER NOT NULL,
    ties INTEGER NOT NULL,
    points_for INTEGER NOT NULL,
    points_against INTEGER NOT NULL,
    draw_in_shots INTEGER NOT NULL,
    draw_in_points INTEGER NOT NULL,
    draw_out_shots INTEGER NOT NULL,
    draw_out_points INTEGER NOT NULL,
    hit_in_shots INTEGER NOT NULL,
    hit_in_points INTEGER NOT NULL,
    hit_out_shots INTEGER NOT NULL,
    hit_out_points INTEGER NOT NULL,
    early_shots INTEGER NOT NULL,
    early_points INTEGER NOT NULL,
    middle_shots INTEGER NOT NULL,
    middle_points INTEGER NOT NULL,
    late_shots INTEGER NOT NULL,
    late_points INTEGER NOT NULL,
    perfect_draws INTEGER NOT NULL,
    good_draws INTEGER NOT NULL,
    fair_draws INTEGER NOT NULL,
    poor_draws INTEGER NOT NULL,
    miss_draws INTEGER NOT NULL,
    perfect_hits INTEGER NOT NULL,
    good_hits INTEGER NOT NULL,
    fair_hits INTEGER NOT NULL,
    poor_hits INTEGER NOT NULL,
    miss_hits INTEGER NOT NULL,
    us_hammer_converted INTEGER NOT NULL,
    us_hammer_forced INTEGER NOT NULL,
    us_hammer_blanked INTEGER NOT NULL,
    us_hammer_stolen INTEGER NOT NULL,
    them_hammer_converted INTEGER NOT NULL,
    them_hammer_forced INTEGER NOT NULL,
    them_hammer_blanked INTEGER NOT NULL,
    them_hammer_stolen INTEGER NOT NULL,
    opponent TEXT,
    event TEXT,
    club TEXT,
    team TEXT,
    opponent_key TEXT,
    saved_references TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX game_summaries_by_start ON game_summaries (status, started_at, id);
  CREATE INDEX game_summaries_by_season ON game_summaries (season_id, status, started_at, id);
  CREATE INDEX game_summaries_by_opponent ON game_summaries (opponent_key, status);
  CREATE INDEX game_summaries_by_group
    ON game_summaries (status, game_format, position, hammer_first_end);

  CREATE TABLE sync_queue (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    record_id TEXT NOT NULL UNIQUE,
    is_refused INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX sync_queue_refused ON sync_queue (is_refused) WHERE is_refused;

  -- During a full listing, the local records that no page has contained yet.
  CREATE TABLE unlisted_records (record_id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  -- Pulled payloads that failed validation. An oversized payload is counted but stored as NULL.
  CREATE TABLE rejected_records (digest TEXT PRIMARY KEY, payload TEXT) STRICT;

  CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
`;

/** Entry n migrates `user_version` n to n + 1. A released entry never changes; append a new one. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
