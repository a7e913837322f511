import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabasePort, SqlRow } from '../ports/database';

const DATABASE_NAME = 'sparebyte.db';

export function createDatabaseAdapter(): DatabasePort {
  let connection: SQLiteDatabase | undefined;
  return {
    async executeSql(sql, parameters = []) {
      connection ??= await openDatabaseAsync(DATABASE_NAME);
      return connection.getAllAsync<SqlRow>(sql, [...parameters]);
    },
  };
}
