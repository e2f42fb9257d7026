import { MINUTES_PER_DAY } from './logical-day';
import { clamp } from './math';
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

/** `minutes` as a whole percentage of the period. Only no time gives 0, and only all of it gives 100. */
export function getSharePercent(minutes: number, { dayCount }: PeriodTotals): number {
  const periodMinutes = dayCount * MINUTES_PER_DAY;
  if (minutes === 0) return 0;
  return minutes === periodMinutes ? 100 : clamp(Math.round((100 * minutes) / periodMinutes), 1, 99);
}
