import fc from 'fast-check';
import {
  findBusiestHour,
  getHourlyMinutes,
  getShadeLevel,
  listOccupiedRanges,
  sumMinutesByDateAndHour,
  sumMinutesByHour,
} from '@/domain/time-slots';
import { createBlocksArbitrary, listMinuteCategories } from '../support/block-arbitraries';

const DATES = ['2027-01-11', '2027-01-12'];

test('each cell equals a minute-by-minute count of its category', () => {
  fc.assert(
    fc.property(createBlocksArbitrary(DATES), (blocks) => {
      const minutesByDate = sumMinutesByDateAndHour(blocks, 'work');

      for (const date of DATES) {
        const minutes = listMinuteCategories(blocks, date);
        const expected = Array.from(
          { length: 24 },
          (_, hour) => minutes.slice(hour * 60, (hour + 1) * 60).filter((id) => id === 'work').length,
        );
        expect(getHourlyMinutes(minutesByDate, date)).toEqual(expected);
      }
    }),
    { seed: 20270113, numRuns: 60 },
  );
});

test('hourly totals leave out the dates that are not listed', () => {
  const blocks = DATES.map((date) => ({ date, categoryId: 'work', startMin: 30, endMin: 70 }));

  const totals = sumMinutesByHour(sumMinutesByDateAndHour(blocks, 'work'), ['2027-01-12']);

  expect(totals.slice(0, 3)).toEqual([30, 10, 0]);
});

test('the busiest hour is the earliest of equal hours', () => {
  expect(findBusiestHour([0, 30, 60, 60])).toBe(2);
});

test('there is no busiest hour without minutes', () => {
  expect(findBusiestHour([0, 0])).toBeNull();
});

test('consecutive hours with minutes form one range', () => {
  expect(listOccupiedRanges([5, 60, 0, 10])).toEqual([
    { startMin: 0, endMin: 120 },
    { startMin: 180, endMin: 240 },
  ]);
});

test.each([
  [0, 0],
  [5, 1],
  [15, 1],
  [20, 2],
  [60, 4],
])('%i minutes have shade level %i', (minutes, expected) => {
  expect(getShadeLevel(minutes)).toBe(expected);
});
