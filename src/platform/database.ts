export type SqlValue = string | number | null;

/** A synchronous SQLite connection. */
export interface Database {
  /** Runs one statement with positional `parameters` and returns its rows keyed by column name. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Row[];
  close(): void;
}
