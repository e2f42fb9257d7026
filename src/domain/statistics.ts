import { clamp } from './math';
import { sumPeriodTotals, type MinutesByCategory, type PeriodTotals } from './time-totals';

type DayMinutes = { date: string; minutesByCategory: MinutesByCategory };

export type CategoryDifference = { categoryId: string; minutes: number };

/** A comparison between two groups of days is reported only when each group has this many. */
export const MIN_SAMPLE_SIZE = 3;
const MIN_DIFFERENCE_MINUTES = 20;

/** Null for no `values`. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : values.reduce((total, value) => total + value, 0) / values.length;
}

/** Rounds `ratio`, from 0 to 1, to a whole percentage. Only 0 gives 0, and only 1 gives 100. */
export function toPercent(ratio: number): number {
  return ratio === 0 || ratio === 1 ? 100 * ratio : clamp(Math.round(100 * ratio), 1, 99);
}

export function sumDayTotals(days: readonly DayMinutes[]): PeriodTotals {
  const dailyTotals = new Map(days.map((day) => [day.date, day.minutesByCategory]));
  return sumPeriodTotals(dailyTotals, [...dailyTotals.keys()]);
}

/** Each category's daily mean over all of `days`, those without the category included. */
export function calculateMeanMinutes(days: readonly DayMinutes[]): MinutesByCategory {
  const totals = sumDayTotals(days).minutesByCategory;
  return new Map([...totals].map(([categoryId, minutes]) => [categoryId, minutes / days.length]));
}

/** The categories with a notably larger daily mean on `days` than on `otherDays`, largest difference first. */
export function listLongerCategories(
  days: readonly DayMinutes[],
  otherDays: readonly DayMinutes[],
): CategoryDifference[] {
  if (days.length < MIN_SAMPLE_SIZE || otherDays.length < MIN_SAMPLE_SIZE) return [];
  const otherMeans = calculateMeanMinutes(otherDays);
  return [...calculateMeanMinutes(days)]
    .map(([categoryId, mean]) => ({ categoryId, minutes: Math.round(mean - (otherMeans.get(categoryId) ?? 0)) }))
    .filter(({ minutes }) => minutes >= MIN_DIFFERENCE_MINUTES)
    .sort((first, second) => second.minutes - first.minutes);
}
