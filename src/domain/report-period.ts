import { getRangeEndingOn } from './analytics-period';
import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekRange,
  getYearRange,
  MONTHS_PER_YEAR,
  type DateRange,
} from './calendar-date';
import type { DayEvaluation } from './goal-evaluation';
import type { MoodLevel } from './mood';
import { calculateMean } from './statistics';

export const REPORT_LEVELS = ['day', 'week', 'month', 'year'] as const;
export type ReportLevel = (typeof REPORT_LEVELS)[number];
export type PeriodLevel = Exclude<ReportLevel, 'day'>;

export type ReportDay = DayEvaluation & { mood: MoodLevel | null };

export type ReportPeriod = {
  range: DateRange;
  /** The dates of `range` from the first recorded date up to today, in order. */
  days: readonly ReportDay[];
};

/** The length of a goal's recent history. */
export const RECENT_DAY_COUNT = 30;

/** The levels that need the `longRangeReports` feature. */
export function isLongRangeLevel(level: ReportLevel): boolean {
  return level === 'month' || level === 'year';
}

export function getReportRange(level: ReportLevel, date: string): DateRange {
  if (level === 'day') return { from: date, to: date };
  return { week: getWeekRange, month: getMonthRange, year: getYearRange }[level](date);
}

/** Returns a date in the period after (1) or before (-1) the one that contains `date`. */
export function stepReportDate(level: ReportLevel, date: string, direction: -1 | 1): string {
  if (level === 'day' || level === 'week') return addDays(date, direction * (level === 'week' ? DAYS_PER_WEEK : 1));
  return addMonths(date, direction * (level === 'year' ? MONTHS_PER_YEAR : 1));
}

export function getRecentRange(today: string): DateRange {
  return getRangeEndingOn(today, RECENT_DAY_COUNT);
}

/** The part of `range` from `firstRecordedDate` up to `today`; null when that is empty. */
export function getCountedRange(range: DateRange, firstRecordedDate: string | null, today: string): DateRange | null {
  if (firstRecordedDate === null) return null;
  const from = range.from > firstRecordedDate ? range.from : firstRecordedDate;
  const to = range.to < today ? range.to : today;
  return from <= to ? { from, to } : null;
}

export function listRecordedDays<Day extends { recordedMinutes: number }>(days: readonly Day[]): Day[] {
  return days.filter((day) => day.recordedMinutes > 0);
}

/** The rounded mean over the days that have a block; null when none has. */
export function calculateAverageScore(days: readonly DayEvaluation[]): number | null {
  const mean = calculateMean(listRecordedDays(days).map((day) => day.score));
  return mean === null ? null : Math.round(mean);
}
