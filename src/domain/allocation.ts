import { MINUTES_PER_DAY } from './logical-day';
import { toPercent } from './statistics';
import type { PeriodTotals } from './time-totals';
import { getSeriesMinutes } from './trend';

/** The categories with time in either period, by descending minutes in `current`, then in `previous`. */
export function rankCategoryIds(current: PeriodTotals, previous: PeriodTotals): string[] {
  const categoryIds = new Set([...current.minutesByCategory.keys(), ...previous.minutesByCategory.keys()]);
  return [...categoryIds].sort(
    (first, second) =>
      getSeriesMinutes(current, second) - getSeriesMinutes(current, first) ||
      getSeriesMinutes(previous, second) - getSeriesMinutes(previous, first),
  );
}

/** `minutes` as a whole percentage of the period, and 0 for a period without days. */
export function getSharePercent(minutes: number, { dayCount }: PeriodTotals): number {
  return dayCount === 0 ? 0 : toPercent(minutes / (dayCount * MINUTES_PER_DAY));
}
