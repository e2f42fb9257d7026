import { sql } from 'kysely';
import { migrateDatabase, MIGRATIONS, NewerDatabaseError } from '@/database/migrate';
import { openDatabase } from '@/database/open-database';
import { createTestServices } from '../support/test-services';

const ADD_COLUMN = 'ALTER TABLE moods ADD COLUMN note TEXT';

async function openTestDatabase() {
  const { sqliteDriver } = await createTestServices();
  const database = await openDatabase(sqliteDriver);
  await database.insertInto('moods').values({ date: '2027-01-13', level: 3 }).execute();
  return { sqliteDriver, database, readMoods: () => database.selectFrom('moods').selectAll().execute() };
}

test('a new migration runs once and keeps the data', async () => {
  const { database, readMoods } = await openTestDatabase();
  await migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN]]);
  await migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN]]);
  expect(await readMoods()).toEqual([{ date: '2027-01-13', level: 3, note: null }]);
});

test('a failed migration changes nothing', async () => {
  const { database, readMoods } = await openTestDatabase();
  await expect(
    migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN, 'DELETE FROM moods', 'INVALID']]),
  ).rejects.toThrow();
  expect(await readMoods()).toEqual([{ date: '2027-01-13', level: 3 }]);
});

test('a database from a newer release is refused', async () => {
  const { database, sqliteDriver } = await openTestDatabase();
  await sql`PRAGMA user_version = 99`.execute(database);
  await expect(openDatabase(sqliteDriver)).rejects.toBeInstanceOf(NewerDatabaseError);
});

test('foreign keys are enforced', async () => {
  const { database } = await openTestDatabase();
  const preset = { id: 'preset', title: 'Gym', categoryId: 'missing', durationMin: 60, notifyOffset: null };
  await expect(database.insertInto('presets').values(preset).execute()).rejects.toThrow('FOREIGN KEY');
});
