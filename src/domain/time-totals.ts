import type { Block } from './block';
import { MINUTES_PER_DAY } from './logical-day';

export type MinutesByCategory = Map<string, number>;

/** Each date's minutes by category. A date without blocks has no entry. */
export type DailyTotals = ReadonlyMap<string, MinutesByCategory>;

/** `recordedMinutes` + `unrecordedMinutes` is always 1,440 × `dayCount`. */
export type PeriodTotals = {
  dayCount: number;
  /** Has an entry only for the categories with time in the period. */
  minutesByCategory: MinutesByCategory;
  recordedMinutes: number;
  unrecordedMinutes: number;
};

type CategoryRange = Pick<Block, 'categoryId' | 'startMin' | 'endMin'>;

/** The fields of a block that aggregation reads. */
export type BlockTime = CategoryRange & Pick<Block, 'date'>;

export function sumMinutesByCategory(blocks: readonly CategoryRange[]): MinutesByCategory {
  const totals: MinutesByCategory = new Map();
  for (const { categoryId, startMin, endMin } of blocks) {
    totals.set(categoryId, (totals.get(categoryId) ?? 0) + endMin - startMin);
  }
  return totals;
}

/** Accepts `blocks` in any order. */
export function sumMinutesByDateAndCategory(blocks: readonly BlockTime[]): DailyTotals {
  const dailyTotals = new Map<string, MinutesByCategory>();
  for (const { date, categoryId, startMin, endMin } of blocks) {
    let totals = dailyTotals.get(date);
    if (!totals) dailyTotals.set(date, (totals = new Map()));
    totals.set(categoryId, (totals.get(categoryId) ?? 0) + endMin - startMin);
  }
  return dailyTotals;
}

/** Counts every one of `dates`, so a date without blocks adds 1,440 unrecorded minutes. */
export function sumPeriodTotals(dailyTotals: DailyTotals, dates: readonly string[]): PeriodTotals {
  const minutesByCategory: MinutesByCategory = new Map();
  let recordedMinutes = 0;
  for (const date of dates) {
    dailyTotals.get(date)?.forEach((minutes, categoryId) => {
      minutesByCategory.set(categoryId, (minutesByCategory.get(categoryId) ?? 0) + minutes);
      recordedMinutes += minutes;
    });
  }
  const unrecordedMinutes = dates.length * MINUTES_PER_DAY - recordedMinutes;
  return { dayCount: dates.length, minutesByCategory, recordedMinutes, unrecordedMinutes };
}
