import { randomBytes } from 'node:crypto';
import { getLocalDatabaseUrl, replaceDatabaseName, runStatement } from '../../dev/local-database.ts';

const MAINTENANCE_URL = process.env.TEST_DATABASE_URL || getLocalDatabaseUrl('postgres');

/** Returns a unique database URL, with functions that create and drop that database. */
export function defineTemporaryDatabase() {
  const name = `hinowa_test_${randomBytes(8).toString('hex')}`;
  return {
    url: replaceDatabaseName(MAINTENANCE_URL, name),
    create: () => runStatement(MAINTENANCE_URL, `CREATE DATABASE ${name}`),
    drop: () => runStatement(MAINTENANCE_URL, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
