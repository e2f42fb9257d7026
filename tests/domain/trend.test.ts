import { getRangeEndingOn } from '@/domain/analytics-period';
import { listDates } from '@/domain/calendar-date';
import { sumMinutesByDateAndCategory } from '@/domain/time-totals';
import { chooseGrouping, chooseValueAxis, getDailyAverage, groupDates, listTrendPoints } from '@/domain/trend';

test.each([
  [1, 'day'],
  [62, 'day'],
  [63, 'week'],
  [270, 'week'],
  [271, 'month'],
])('a range of %i days is grouped by %s', (dayCount, expected) => {
  expect(chooseGrouping(getRangeEndingOn('2027-01-13', dayCount))).toBe(expected);
});

test('week groups run Monday to Sunday across a new year', () => {
  const groups = groupDates(listDates({ from: '2026-12-26', to: '2027-01-05' }), 'week');

  expect(groups.map(({ range }) => range)).toEqual([
    { from: '2026-12-26', to: '2026-12-27' },
    { from: '2026-12-28', to: '2027-01-03' },
    { from: '2027-01-04', to: '2027-01-05' },
  ]);
});

test('the same month of two years makes two groups', () => {
  expect(groupDates(['2026-01-31', '2027-01-01'], 'month')).toHaveLength(2);
});

test('a partial month has the same daily average as a full month of equal days', () => {
  const dates = listDates({ from: '2026-12-01', to: '2027-01-02' });
  const blocks = dates.map((date) => ({ date, categoryId: 'work', startMin: 0, endMin: 90 }));

  const points = listTrendPoints(sumMinutesByDateAndCategory(blocks), dates, 'month');

  expect(points.map(({ totals }) => getDailyAverage(totals, 'work'))).toEqual([90, 90]);
});

test.each([
  [0, 5, 1],
  [45, 15, 3],
  [510, 180, 3],
  [1440, 360, 4],
])('a maximum of %i minutes gives an axis of %i minutes × %i', (maxMinutes, stepMinutes, stepCount) => {
  expect(chooseValueAxis(maxMinutes)).toEqual({ stepMinutes, stepCount });
});
