import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqliteDriver, SqliteValue } from '@/platform/sqlite-driver';

export function createDialect(sqliteDriver: SqliteDriver): Dialect {
  return {
    createDriver: () => createSerialDriver(sqliteDriver),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}

/** Lends the one connection to one query or transaction at a time, in request order. */
function createSerialDriver(sqliteDriver: SqliteDriver): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await sqliteDriver.execute(sql, parameters as SqliteValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported by SqliteDriver');
    },
  };
  let lastRelease = Promise.resolve();
  let releaseMutex: () => void;

  return {
    async init() {
      await sqliteDriver.execute('PRAGMA foreign_keys = ON', []);
    },
    async acquireConnection() {
      const previousRelease = lastRelease;
      let release!: () => void;
      lastRelease = new Promise((resolve) => (release = resolve));
      await previousRelease;
      releaseMutex = release;
      return connection;
    },
    async releaseConnection() {
      releaseMutex();
    },
    async beginTransaction() {
      await sqliteDriver.execute('BEGIN IMMEDIATE', []);
    },
    async commitTransaction() {
      await sqliteDriver.execute('COMMIT', []);
    },
    async rollbackTransaction() {
      await sqliteDriver.execute('ROLLBACK', []);
    },
    async destroy() {
      await lastRelease;
    },
  };
}
