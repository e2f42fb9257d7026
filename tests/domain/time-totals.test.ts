import fc from 'fast-check';
import { listDates, listDatesOnWeekdays, WEEKDAY_INDEXES } from '@/domain/calendar-date';
import { sumMinutesByCategory, sumMinutesByDateAndCategory, sumPeriodTotals } from '@/domain/time-totals';
import { getSeriesMinutes } from '@/domain/trend';
import { CATEGORY_IDS, createBlocksArbitrary, listMinuteCategories } from '../support/block-arbitraries';

const RANGE = { from: '2026-12-28', to: '2027-01-06' };
const DATES = listDates(RANGE);
const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 40 };

test('period totals equal a minute-by-minute count under any weekday filter', () => {
  fc.assert(
    fc.property(createBlocksArbitrary(DATES), fc.subarray([...WEEKDAY_INDEXES]), (blocks, weekdayIndexes) => {
      const dates = listDatesOnWeekdays(RANGE, weekdayIndexes);
      const minutes = dates.flatMap((date) => listMinuteCategories(blocks, date));

      const totals = sumPeriodTotals(sumMinutesByDateAndCategory(blocks), dates);

      for (const seriesId of [...CATEGORY_IDS, null]) {
        expect(getSeriesMinutes(totals, seriesId)).toBe(minutes.filter((id) => id === seriesId).length);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('summing by date first gives the same category totals as summing the blocks directly', () => {
  fc.assert(
    fc.property(createBlocksArbitrary(DATES), (blocks) => {
      const { minutesByCategory } = sumPeriodTotals(sumMinutesByDateAndCategory(blocks), DATES);
      expect(minutesByCategory).toEqual(sumMinutesByCategory(blocks));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a date without blocks counts as 1,440 unrecorded minutes', () => {
  const dailyTotals = sumMinutesByDateAndCategory([
    { date: '2027-01-01', categoryId: 'work', startMin: 540, endMin: 720 },
  ]);

  expect(sumPeriodTotals(dailyTotals, ['2027-01-01', '2027-01-02'])).toEqual({
    dayCount: 2,
    minutesByCategory: new Map([['work', 180]]),
    recordedMinutes: 180,
    unrecordedMinutes: 2700,
  });
});
