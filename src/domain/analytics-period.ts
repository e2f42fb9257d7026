import { addDays, addMonths, countDaysBetween, MONTHS_PER_YEAR, type DateRange } from './calendar-date';
import { clamp } from './math';

export const PERIOD_KINDS = ['week', 'month', 'year', 'custom'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];
export type RollingKind = Exclude<PeriodKind, 'custom'>;

/** A rolling period ends `offset` whole periods before today, so it follows the clock. A custom one is fixed. */
export type AnalyticsPeriod = { kind: RollingKind; offset: number } | { kind: 'custom'; range: DateRange };

/** The only period that needs no premium. */
export const FREE_PERIOD: AnalyticsPeriod = { kind: 'week', offset: 0 };

export const MAX_CUSTOM_YEAR_COUNT = 10;

const ROLLING_DAY_COUNTS: Record<RollingKind, number> = { week: 7, month: 30, year: 365 };
const MIN_CUSTOM_DATE = '1970-01-01';

export function isFreePeriod(period: AnalyticsPeriod): boolean {
  return period.kind === 'week' && period.offset === 0;
}

export function countRangeDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

export function getRangeEndingOn(to: string, dayCount: number): DateRange {
  return { from: addDays(to, 1 - dayCount), to };
}

export function getPeriodRange(period: AnalyticsPeriod, today: string): DateRange {
  if (period.kind === 'custom') return period.range;
  const dayCount = ROLLING_DAY_COUNTS[period.kind];
  return getRangeEndingOn(addDays(today, -period.offset * dayCount), dayCount);
}

/** The equally long range that ends the day before `range` starts. */
export function getPreviousRange(range: DateRange): DateRange {
  return getRangeEndingOn(addDays(range.from, -1), countRangeDays(range));
}

/** Moves `period` by its own length, or by less where it would otherwise end after `today`. */
export function stepPeriod(period: AnalyticsPeriod, direction: -1 | 1, today: string): AnalyticsPeriod {
  if (period.kind !== 'custom') return { kind: period.kind, offset: Math.max(0, period.offset - direction) };
  const { from, to } = period.range;
  const dayCount = countRangeDays(period.range);
  const shift = clamp(direction * dayCount, countDaysBetween(from, MIN_CUSTOM_DATE), countDaysBetween(to, today));
  return { kind: 'custom', range: getRangeEndingOn(addDays(to, shift), dayCount) };
}

/** The first date of the longest custom range that ends on `to`. */
export function getEarliestCustomStart(to: string): string {
  return addDays(addMonths(to, -MAX_CUSTOM_YEAR_COUNT * MONTHS_PER_YEAR), 1);
}

/** Consecutive ranges of at most `maxDayCount` days that cover `range`. */
export function splitRange(range: DateRange, maxDayCount: number): DateRange[] {
  const parts: DateRange[] = [];
  for (let from = range.from; from <= range.to; from = addDays(from, maxDayCount)) {
    const to = addDays(from, maxDayCount - 1);
    parts.push({ from, to: to < range.to ? to : range.to });
  }
  return parts;
}
