import type { Database as Connection } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { DatabasePort, SqlRow } from '../../src/ports/database';

interface FakeDatabase extends DatabasePort {
  /** Makes each statement fail with SQLite's `message`, such as "database is locked", until null. */
  setFailure(message: string | null): void;
  /** Returns the database file. */
  exportBytes(): Promise<Uint8Array>;
}

/** A real SQLite engine in memory, which starts from the file `initialBytes` if it is given. */
export function createFakeDatabase(initialBytes?: Uint8Array): FakeDatabase {
  let pendingConnection: Promise<Connection> | undefined;
  let failureMessage: string | null = null;

  function getConnection(): Promise<Connection> {
    pendingConnection ??= initSqlJs().then((engine) => new engine.Database(initialBytes));
    return pendingConnection;
  }

  return {
    async executeSql(sql, parameters = []) {
      const connection = await getConnection();
      if (failureMessage) {
        throw new Error(failureMessage);
      }
      const statement = connection.prepare(sql, [...parameters]);
      const rows: SqlRow[] = [];
      try {
        while (statement.step()) {
          rows.push(statement.getAsObject());
        }
      } finally {
        statement.free();
      }
      return rows;
    },
    setFailure(message) {
      failureMessage = message;
    },
    exportBytes: async () => (await getConnection()).export(),
  };
}
