import { readGoalStatistics, readReportDays, readReportPeriod } from '@/database/reports';
import { getYearRange } from '@/domain/calendar-date';
import { listLatestGoals } from '@/domain/goal';
import { evaluateDay } from '@/domain/goal-evaluation';
import { calculateGoalStatistics, listGoalOutcomes } from '@/domain/goal-history';
import { getReportRange } from '@/domain/report-period';
import { createTestStores } from '../support/test-services';

const TODAY = '2027-01-13';

test('a period runs from the first recorded date to today', async () => {
  const { database } = (await createTestStores({ scenario: 'one-week' })).databaseStore.getState();
  const { days } = await readReportPeriod(database, getYearRange(TODAY), TODAY);
  expect([days[0]?.date, days.at(-1)?.date]).toEqual(['2027-01-07', TODAY]);
});

test('a period has no days before anything is recorded', async () => {
  const { database } = (await createTestStores()).databaseStore.getState();
  expect((await readReportPeriod(database, getYearRange(TODAY), TODAY)).days).toEqual([]);
});

test('a year takes as many queries as a day', async () => {
  const { databaseStore, services } = await createTestStores({ scenario: 'demo' });
  const execute = jest.spyOn(services.sqliteDriver, 'execute');
  const queryCounts = [];
  for (const level of ['day', 'year'] as const) {
    execute.mockClear();
    await readReportPeriod(databaseStore.getState().database, getReportRange(level, '2026-12-01'), TODAY);
    queryCounts.push(execute.mock.calls.length);
  }
  expect(queryCounts).toEqual([4, 4]);
});

describe.each([0, 5])('with a day start of %i', (dayStartHour) => {
  test('a report has the same results as Day', async () => {
    const { databaseStore, dayStore, goalStore } = await createTestStores({ scenario: 'one-week', dayStartHour });
    const { blocksByDate } = dayStore.getState();
    const [reportDay] = await readReportDays(databaseStore.getState().database, { from: TODAY, to: TODAY });
    const { score, goalResults } = evaluateDay(TODAY, { blocksByDate, revisions: goalStore.getState().revisions });
    expect(reportDay).toMatchObject({ score, goalResults });
  });

  test('the statistics from batches of one category’s blocks equal those from all blocks', async () => {
    const { databaseStore, goalStore } = await createTestStores({ scenario: 'one-year', dayStartHour });
    const { database } = databaseStore.getState();
    const goals = listLatestGoals(goalStore.getState().revisions);
    const { days } = await readReportPeriod(database, { from: '2020-01-01', to: TODAY }, TODAY);
    const expected = goals.map((goal) => calculateGoalStatistics(listGoalOutcomes(goal, days, TODAY)));
    expect(await Promise.all(goals.map((goal) => readGoalStatistics(database, goal, TODAY)))).toEqual(expected);
  });
});
