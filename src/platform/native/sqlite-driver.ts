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
  const connection = open({ name: DATABASE_FILE_NAME });
  // Android 12 and earlier give SQLite no temporary directory, so a statement journal or sort that spills to a file
  // fails with SQLITE_IOERR_GETTEMPPATH.
  connection.execute('PRAGMA temp_store = MEMORY');
  return connection;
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
