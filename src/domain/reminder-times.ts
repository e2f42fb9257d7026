import { addDays as addDaysToInstant } from 'date-fns/addDays';
import { addDays, DAYS_PER_WEEK, getWeekRange } from './calendar-date';
import { getInstant, getLogicalTime, MINUTES_PER_DAY, MINUTES_PER_HOUR, toLogicalMinute } from './logical-day';

export const RECURRING_KINDS = ['morning', 'evening', 'dailyReport', 'weeklyReport'] as const;
export type RecurringKind = (typeof RECURRING_KINDS)[number];

export const MISSING_INPUT_DAY_COUNT = 3;
const NOON_CLOCK_MINUTE = 12 * MINUTES_PER_HOUR;

/** An instant at which a reminder fires, and the logical date that it is about. */
export type Occurrence = { date: string; at: Date };

type TimeContext = { now: Date; dayStartHour: number };

/** A reflection or a report that is set between the day start and noon is about the day that has just ended. */
export function isAboutPreviousDay(kind: RecurringKind, clockMinute: number, dayStartHour: number): boolean {
  return kind !== 'morning' && clockMinute >= dayStartHour * MINUTES_PER_HOUR && clockMinute < NOON_CLOCK_MINUTE;
}

/** The first `count` occurrences after `now`. The weekly report is about Sundays. */
export function listOccurrences(
  { kind, clockMinute }: { kind: RecurringKind; clockMinute: number },
  count: number,
  { now, dayStartHour }: TimeContext,
): Occurrence[] {
  const dayOffset = isAboutPreviousDay(kind, clockMinute, dayStartHour) ? MINUTES_PER_DAY : 0;
  const minute = toLogicalMinute(clockMinute, dayStartHour) + dayOffset;
  const yesterday = addDays(getLogicalTime(now, dayStartHour).date, -1);
  const isWeekly = kind === 'weeklyReport';

  const occurrences: Occurrence[] = [];
  let date = isWeekly ? getWeekRange(yesterday).to : yesterday;
  while (occurrences.length < count) {
    const at = getInstant({ date, minute }, dayStartHour);
    if (at > now) occurrences.push({ date, at });
    date = addDays(date, isWeekly ? DAYS_PER_WEEK : 1);
  }
  return occurrences;
}

/** Three calendar days after `lastBlockSavedAt`, or the first `clockMinute` from then on. */
export function getMissingInputInstant(lastBlockSavedAt: number, clockMinute: number | undefined): Date {
  const earliest = addDaysToInstant(lastBlockSavedAt, MISSING_INPUT_DAY_COUNT);
  if (clockMinute === undefined) return earliest;
  const { date, minute } = getLogicalTime(earliest, 0);
  return getInstant({ date: clockMinute > minute ? date : addDays(date, 1), minute: clockMinute }, 0);
}
