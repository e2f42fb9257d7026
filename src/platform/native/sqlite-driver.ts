import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';
import type { SqliteDriver, SqliteRow } from '@/platform/sqlite-driver';

const DATABASE_FILE_NAME = 'hinowa.sqlite';

function openConnection(): NitroSQLiteConnection {
  try {
    // The native connection outlives a JavaScript reload, and `open` refuses a database that is already open.
    NitroSQLite.native.close(DATABASE_FILE_NAME);
  } catch {
    // `close` throws when no connection is open, as on every cold start.
  }
  return open({ name: DATABASE_FILE_NAME });
}

/** Opens the database on the first statement, so that a failure to open it reaches the start-up error screen. */
export function createSqliteDriver(): SqliteDriver {
  let connection: NitroSQLiteConnection | undefined;
  return {
    async execute(sql, parameters) {
      connection ??= openConnection();
      const result = await connection.executeAsync<SqliteRow>(sql, [...parameters]);
      return result.rows._array;
    },
  };
}
