import { type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';
import type { SqliteDriver, SqliteRow } from '../sqlite-driver';

const DATABASE_FILE_NAME = 'hinowa.sqlite';

/** Opens the database on the first statement, so that a failure to open it reaches the start-up error screen. */
export function createSqliteDriver(): SqliteDriver {
  let connection: NitroSQLiteConnection | undefined;
  return {
    async execute(sql, parameters) {
      connection ??= open({ name: DATABASE_FILE_NAME });
      const result = await connection.executeAsync<SqliteRow>(sql, [...parameters]);
      return result.rows._array;
    },
  };
}
