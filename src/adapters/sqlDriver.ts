export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. `Database` adds serialization and transactions. */
export interface SqlDriver {
  /**
   * Runs one statement and returns its rows. Rejects with `StorageFullError`
   * on SQLITE_FULL.
   */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}
