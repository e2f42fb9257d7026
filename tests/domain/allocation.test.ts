import { getSharePercent, rankCategoryIds } from '@/domain/allocation';
import { sumPeriodTotals } from '@/domain/time-totals';

function createDayTotals(minutesByCategory: Record<string, number>) {
  return sumPeriodTotals(new Map([['2027-01-13', new Map(Object.entries(minutesByCategory))]]), ['2027-01-13']);
}

test('categories rank by their current minutes', () => {
  const current = createDayTotals({ work: 60, sleep: 480 });
  expect(rankCategoryIds(current, createDayTotals({ work: 600 }))).toEqual(['sleep', 'work']);
});

test('a category with time only in the previous period ranks last', () => {
  expect(rankCategoryIds(createDayTotals({ work: 5 }), createDayTotals({ study: 600 }))).toEqual(['work', 'study']);
});

test.each([
  [0, 0],
  [5, 1],
  [720, 50],
  [1435, 99],
  [1440, 100],
])('%i minutes of a day are %i percent', (minutes, expected) => {
  expect(getSharePercent(minutes, createDayTotals({}))).toBe(expected);
});

test('a period without days has a share of 0', () => {
  expect(getSharePercent(0, sumPeriodTotals(new Map(), []))).toBe(0);
});
