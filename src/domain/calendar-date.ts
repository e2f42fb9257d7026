import { addDays as addDaysToLocalDate } from 'date-fns/addDays';
import { addMonths as addMonthsToLocalDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';

/** Two `YYYY-MM-DD` dates, both inclusive. */
export type DateRange = { from: string; to: string };

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
/** Monday is 0 and Sunday is 6. */
export const WEEKDAY_INDEXES: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

/** Returns local noon of `date`, an hour that daylight-saving changes do not skip. */
export function toLocalDate(date: string): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

export function toDateString(localDate: Date): string {
  const month = String(localDate.getMonth() + 1).padStart(2, '0');
  const day = String(localDate.getDate()).padStart(2, '0');
  return `${localDate.getFullYear()}-${month}-${day}`;
}

export function addDays(date: string, dayCount: number): string {
  return toDateString(addDaysToLocalDate(toLocalDate(date), dayCount));
}

export function addMonths(date: string, monthCount: number): string {
  return toDateString(addMonthsToLocalDate(toLocalDate(date), monthCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

export function getWeekdayIndex(date: string): number {
  return (toLocalDate(date).getDay() + 6) % DAYS_PER_WEEK;
}

export function getWeekRange(date: string): DateRange {
  const from = addDays(date, -getWeekdayIndex(date));
  return { from, to: addDays(from, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(date: string): DateRange {
  return { from: `${date.slice(0, 7)}-01`, to: toDateString(endOfMonth(toLocalDate(date))) };
}

export function getYearRange(date: string): DateRange {
  const year = date.slice(0, 4);
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function expandRange({ from, to }: DateRange, dayCount: number): DateRange {
  return { from: addDays(from, -dayCount), to: addDays(to, dayCount) };
}

export function isDateInRange(date: string, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

export function listDates({ from, to }: DateRange): string[] {
  const dates: string[] = [];
  const cursor = toLocalDate(from);
  for (let date = from; date <= to; date = toDateString(cursor)) {
    dates.push(date);
    cursor.setDate(cursor.getDate() + 1);
  }
  return dates;
}

export function listDatesOnWeekdays(range: DateRange, weekdayIndexes: readonly number[]): string[] {
  const firstWeekdayIndex = getWeekdayIndex(range.from);
  return listDates(range).filter((_, index) => weekdayIndexes.includes((firstWeekdayIndex + index) % DAYS_PER_WEEK));
}
