import { openDatabase } from '@/database/open-database';
import { readStreak } from '@/database/streak';
import { createHourlyBlocksSql } from '../support/hourly-blocks-sql';
import { createTestServices } from '../support/test-services';

/** Stores a block on each of the `dayCount` days up to 2027-01-13, then runs `statements`. */
async function createDatabase(dayCount: number, ...statements: string[]) {
  const { sqliteDriver } = await createTestServices();
  for (const sql of [createHourlyBlocksSql(dayCount, 1), ...statements]) await sqliteDriver.execute(sql, []);
  return openDatabase(sqliteDriver);
}

describe.each([
  ['today', '2027-01-13'],
  ['yesterday', '2027-01-14'],
])('a streak that ends %s', (_name, today) => {
  test.each([1, 364, 365, 366, 367, 731, 3650])('counts all %i days', async (dayCount) => {
    expect(await readStreak(await createDatabase(dayCount), today)).toBe(dayCount);
  });

  test.each([364, 365, 366, 730])('stops at a missed day %i days back', async (dayOffset) => {
    const database = await createDatabase(800, `DELETE FROM blocks WHERE id = '${dayOffset}'`);
    expect(await readStreak(database, today)).toBe(dayOffset);
  });

  test('continues through a day with only a mood', async () => {
    const statements = ["DELETE FROM blocks WHERE date = '2025-12-01'", "INSERT INTO moods VALUES ('2025-12-01', 2)"];
    expect(await readStreak(await createDatabase(800, ...statements), today)).toBe(800);
  });
});
