import fc from 'fast-check';
import { readAnalyticsData } from '@/database/analytics';
import { insertRows } from '@/database/insert-rows';
import { readReportDays } from '@/database/reports';
import type { Database } from '@/database/schema';
import { getRangeEndingOn } from '@/domain/analytics-period';
import { listDates, type DateRange } from '@/domain/calendar-date';
import { sumDayTotals } from '@/domain/statistics';
import { sumPeriodTotals } from '@/domain/time-totals';
import { CATEGORY_IDS, createBlocksArbitrary, listMinuteCategories } from '../support/block-arbitraries';
import { createHourlyBlocksSql } from '../support/hourly-blocks-sql';
import { createTestStores } from '../support/test-services';

const TODAY = '2027-01-13';

async function createDatabase(dayCount: number, blocksPerDay: number) {
  const { databaseStore, services } = await createTestStores();
  await services.sqliteDriver.execute(createHourlyBlocksSql(dayCount, blocksPerDay), []);
  return databaseStore.getState().database;
}

test('1,825 days of twelve one-hour blocks are half recorded', async () => {
  const range = getRangeEndingOn(TODAY, 1825);

  const { current } = await readAnalyticsData(await createDatabase(1825, 12), range);

  expect(sumPeriodTotals(current.dailyTotals, listDates(range))).toMatchObject({
    recordedMinutes: 1_314_000,
    unrecordedMinutes: 1_314_000,
  });
});

async function readAnalyticsTotals(database: Database, range: DateRange) {
  return sumPeriodTotals((await readAnalyticsData(database, range)).current.dailyTotals, listDates(range));
}

async function readReportTotals(database: Database, range: DateRange) {
  return sumDayTotals(await readReportDays(database, range));
}

test.each([
  ['Analytics', readAnalyticsTotals],
  ['Reports', readReportTotals],
])('the totals of %s equal a minute-by-minute count', async (_name, readTotals) => {
  const { database } = (await createTestStores()).databaseStore.getState();
  const range = getRangeEndingOn(TODAY, 7);
  const dates = listDates(range);

  await fc.assert(
    fc.asyncProperty(createBlocksArbitrary(dates), async (blocks) => {
      const rows = blocks.map((block, index) => ({
        ...block,
        id: `${index}`,
        title: 'Block',
        notifyOffset: null,
        updatedAt: 0,
      }));
      await database.deleteFrom('blocks').execute();
      await insertRows(database, 'blocks', rows);
      const minutes = dates.flatMap((date) => listMinuteCategories(blocks, date));

      const { minutesByCategory } = await readTotals(database, range);

      for (const categoryId of CATEGORY_IDS) {
        const expected = minutes.filter((id) => id === categoryId).length;
        expect(minutesByCategory.get(categoryId) ?? 0).toBe(expected);
      }
    }),
    { seed: 20270113, numRuns: 20 },
  );
});

test('each period has only its own dates', async () => {
  const { current, previous } = await readAnalyticsData(await createDatabase(10, 1), {
    from: '2027-01-11',
    to: '2027-01-12',
  });

  expect([...current.dailyTotals.keys()].sort()).toEqual(['2027-01-11', '2027-01-12']);
  expect([...previous.dailyTotals.keys()].sort()).toEqual(['2027-01-09', '2027-01-10']);
});

test('a range without blocks reads as empty', async () => {
  const { current } = await readAnalyticsData(await createDatabase(1, 1), { from: '2020-01-01', to: '2020-01-07' });

  expect(current.blocks).toEqual([]);
});
