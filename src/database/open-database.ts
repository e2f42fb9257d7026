import { Kysely } from 'kysely';
import type { SqliteDriver } from '@/platform/sqlite-driver';
import { createDialect } from './dialect';
import { migrateDatabase, MIGRATIONS } from './migrate';
import type { Database, Schema } from './schema';

export async function openDatabase(sqliteDriver: SqliteDriver): Promise<Database> {
  const database = new Kysely<Schema>({ dialect: createDialect(sqliteDriver) });
  await migrateDatabase(database, MIGRATIONS);
  return database;
}
