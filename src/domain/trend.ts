import { countRangeDays } from './analytics-period';
import { getWeekRange, type DateRange } from './calendar-date';
import { sumPeriodTotals, type DailyTotals, type PeriodTotals } from './time-totals';

export type DateGrouping = 'day' | 'week' | 'month';

/** `range` runs from the first to the last of `dates`. */
export type DateGroup = { range: DateRange; dates: string[] };

export type TrendPoint = { range: DateRange; totals: PeriodTotals };

/** A category's id, or null for unrecorded time. */
export type SeriesId = string | null;

export type ValueAxis = { stepMinutes: number; stepCount: number };

const MAX_DAY_COUNT_BY_DAY = 62;
const MAX_DAY_COUNT_BY_WEEK = 270;
const AXIS_STEP_MINUTES = [5, 10, 15, 30, 60, 120, 180, 240, 360];
const MAX_AXIS_STEP_COUNT = 4;

const GROUP_KEY_GETTERS: Record<DateGrouping, (date: string) => string> = {
  day: (date) => date,
  week: (date) => getWeekRange(date).from,
  month: (date) => date.slice(0, 7),
};

export function chooseGrouping(range: DateRange): DateGrouping {
  const dayCount = countRangeDays(range);
  if (dayCount <= MAX_DAY_COUNT_BY_DAY) return 'day';
  return dayCount <= MAX_DAY_COUNT_BY_WEEK ? 'week' : 'month';
}

/** Groups ascending `dates` by calendar day, Monday–Sunday week or calendar month. */
export function groupDates(dates: readonly string[], grouping: DateGrouping): DateGroup[] {
  const groupByKey = new Map<string, DateGroup>();
  for (const date of dates) {
    const key = GROUP_KEY_GETTERS[grouping](date);
    const group = groupByKey.get(key);
    if (group) {
      group.range.to = date;
      group.dates.push(date);
    } else {
      groupByKey.set(key, { range: { from: date, to: date }, dates: [date] });
    }
  }
  return [...groupByKey.values()];
}

export function listTrendPoints(
  dailyTotals: DailyTotals,
  dates: readonly string[],
  grouping: DateGrouping,
): TrendPoint[] {
  return groupDates(dates, grouping).map((group) => ({
    range: group.range,
    totals: sumPeriodTotals(dailyTotals, group.dates),
  }));
}

export function getSeriesMinutes(totals: PeriodTotals, seriesId: SeriesId): number {
  return seriesId === null ? totals.unrecordedMinutes : (totals.minutesByCategory.get(seriesId) ?? 0);
}

/** The trend plots averages, so that a partial first or last group is comparable with the full ones. */
export function getDailyAverage(totals: PeriodTotals, seriesId: SeriesId): number {
  return getSeriesMinutes(totals, seriesId) / totals.dayCount;
}

/** The finest axis with round steps that reaches `maxMinutes`, which is at most 1,440. */
export function chooseValueAxis(maxMinutes: number): ValueAxis {
  const stepMinutes = AXIS_STEP_MINUTES.find((step) => step * MAX_AXIS_STEP_COUNT >= maxMinutes)!;
  return { stepMinutes, stepCount: Math.max(1, Math.ceil(maxMinutes / stepMinutes)) };
}
