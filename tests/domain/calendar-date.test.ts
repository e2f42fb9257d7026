import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  getWeekRange,
  listDates,
  listDatesOnWeekdays,
} from '@/domain/calendar-date';
import { describeInTimeZones } from '../support/time-zones';

describeInTimeZones('calendar dates', () => {
  test.each([
    ['2026-10-24', 1, '2026-10-25'],
    ['2026-10-25', 1, '2026-10-26'],
    ['2026-03-09', -2, '2026-03-07'],
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
  ])('%s plus %i days is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test('adding a month stops at the end of a shorter month', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });

  test('the day count ignores daylight-saving changes', () => {
    expect(countDaysBetween('2026-01-01', '2026-07-01')).toBe(181);
  });

  test.each(['2026-12-28', '2027-01-01', '2027-01-03'])('the week of %s runs from Monday to Sunday', (date) => {
    expect(getWeekRange(date)).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  });

  test('February of a leap year ends on the 29th', () => {
    expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  });

  test('a year lists 365 distinct dates', () => {
    expect(new Set(listDates({ from: '2026-01-01', to: '2026-12-31' })).size).toBe(365);
  });

  test('the dates on two weekdays stay a week apart across a daylight-saving change', () => {
    const dates = listDatesOnWeekdays({ from: '2026-10-22', to: '2026-11-02' }, [6, 0]);
    expect(dates).toEqual(['2026-10-25', '2026-10-26', '2026-11-01', '2026-11-02']);
  });
});
