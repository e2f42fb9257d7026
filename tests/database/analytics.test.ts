import { readAnalyticsData } from '@/database/analytics';
import { getRangeEndingOn } from '@/domain/analytics-period';
import { listDates } from '@/domain/calendar-date';
import { sumPeriodTotals } from '@/domain/time-totals';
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
