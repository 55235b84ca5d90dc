export type SqlValue = string | number | null;

/** One SQLite connection. It does not serialize calls: `Database` does. */
export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<{ changeCount: number }>;
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Writes a consistent copy of the database to `path`, which must not exist. */
  exportSnapshot(path: string): Promise<void>;
  /** Atomically replaces the content of the database with the snapshot at `path`. */
  restoreSnapshot(path: string): Promise<void>;
  close(): Promise<void>;
}

/** Paths are `FileStore` paths. */
export interface SqlDriver {
  openDatabase(): Promise<SqlConnection>;
  /** Changes made through the connection are in the file once `close` resolves. */
  openSnapshot(path: string): Promise<SqlConnection>;
}
