import { sql } from 'kysely';
import { initialSchema } from './migrations/0001-initial-schema';
import type { Database } from './schema';

/** A list of single SQL statements. */
export type Migration = readonly string[];

/** Append only: SQLite's `user_version` holds the number of migrations that a database has run. */
export const MIGRATIONS: readonly Migration[] = [initialSchema];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} is newer than the supported version ${supportedVersion}`);
  }
}

/** Runs the pending migrations in one transaction, so a failure leaves the database as it was. */
export async function migrateDatabase(database: Database, migrations: readonly Migration[]): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const storedVersion = rows[0]!.user_version;
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);
  if (storedVersion === migrations.length) return;

  await database.transaction().execute(async (transaction) => {
    for (const statement of migrations.slice(storedVersion).flat()) await sql.raw(statement).execute(transaction);
    await sql`PRAGMA user_version = ${sql.lit(migrations.length)}`.execute(transaction);
  });
}
