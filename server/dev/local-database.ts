import { userInfo } from 'node:os';
import pg from 'pg';

const UNDEFINED_DATABASE = '3D000';

/** Returns the URL of `databaseName` on localhost, as the OS user. */
export function getLocalDatabaseUrl(databaseName: string): string {
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost:5432/${databaseName}`;
}

export function replaceDatabaseName(url: string, databaseName: string): string {
  const result = new URL(url);
  result.pathname = databaseName;
  return result.href;
}

export async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 3000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database of `url` unless it exists. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runStatement(url, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE)) throw error;
    const databaseName = decodeURIComponent(new URL(url).pathname.slice(1));
    await runStatement(replaceDatabaseName(url, 'postgres'), `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}
