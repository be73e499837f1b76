export type SqlValue = string | number | null;

export interface SqlReader {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs several statements that take no parameters. */
  runScript(sql: string): Promise<void>;
}

/** What a SQLite driver provides. */
export interface SqlConnection extends Transaction {
  close(): Promise<void>;
}

/** A migrated database that runs one query or transaction at a time. */
export interface Database extends SqlReader {
  /** Commits if `task` resolves and rolls back if it rejects. `task` must use only `transaction`. */
  runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
