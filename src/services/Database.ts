export type SqlValue = string | number | null;

/** BLOBs arrive as base64 text, with line breaks on Android. */
export type SqlRow = Record<string, SqlValue>;

export interface Database {
  /** Android binds every parameter as text, so SQL must `CAST(? AS ...)` its numbers. */
  select(sql: string, parameters?: readonly (string | number)[]): Promise<SqlRow[]>;
  /** Waits for the queries that are under way. */
  close(): Promise<void>;
}

export interface Databases {
  /** Opens a file of the FileStore read-only, where it lies. Rejects if that fails. */
  open(path: string): Promise<Database>;
}
