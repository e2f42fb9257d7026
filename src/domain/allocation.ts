import { MINUTES_PER_DAY } from './logical-day';
import { toPercent } from './statistics';
import type { PeriodTotals } from './time-totals';
import { getSeriesMinutes } from './trend';

/** The categories with time in any of `periods`, by descending minutes in the first period that tells them apart. */
export function rankCategoryIds(...periods: PeriodTotals[]): string[] {
  const categoryIds = new Set(periods.flatMap(({ minutesByCategory }) => [...minutesByCategory.keys()]));
  return [...categoryIds].sort((first, second) =>
    periods.reduce((order, totals) => order || getSeriesMinutes(totals, second) - getSeriesMinutes(totals, first), 0),
  );
}

/** `minutes` as a whole percentage of the period, and 0 for a period without days. */
export function getSharePercent(minutes: number, { dayCount }: PeriodTotals): number {
  return dayCount === 0 ? 0 : toPercent(minutes / (dayCount * MINUTES_PER_DAY));
}
