export type SqliteValue = string | number | null;
export type SqliteRow = Record<string, SqliteValue>;

/** One open connection. The caller serialises access and issues BEGIN, COMMIT and ROLLBACK itself. */
export type SqliteDriver = {
  /** Runs one statement and returns its rows, keyed by column name. */
  execute(sql: string, parameters: readonly SqliteValue[]): Promise<SqliteRow[]>;
};
