import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

export type Transaction = Omit<NodePgDatabase, 'transaction'>;

/** Start a transaction with `runTransaction`. */
export type Database = Transaction & { $client: pg.Pool };

const CONNECTION_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 30_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function openDatabase(url: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. A client emits it when its connection drops, also while
  // a transaction holds it, and the pool repeats the event for idle clients.
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'Database connection lost')));
  pool.on('error', () => {});
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/**
 * Runs `operation` in a transaction, and discards the connection if it fails. On a pool, Drizzle's own `transaction`
 * never releases a connection whose BEGIN failed, so each outage would shrink the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(operation);
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/** Applies pending migrations. An advisory lock serialises instances that start together. */
export async function migrateDatabase(url: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('hinowa migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
