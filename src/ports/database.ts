export type SqlValue = string | number | Uint8Array | null;

export type SqlRow = Record<string, SqlValue>;

/** One connection to the app's SQLite file, opened by the first call. */
export interface DatabasePort {
  /** Runs one statement and resolves to its rows. A rejection's message includes SQLite's own. */
  executeSql(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
}
