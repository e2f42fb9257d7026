import { addDays, toDateString, toLocalDate } from './calendar-date';

export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = 1440;

/** A logical date, and the wall-clock minutes since its day start. */
export type LogicalTime = { date: string; minute: number };

export function getLogicalTime(instant: Date, dayStartHour: number): LogicalTime {
  const clockMinute = instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes();
  const calendarDate = toDateString(instant);
  return {
    date: instant.getHours() < dayStartHour ? addDays(calendarDate, -1) : calendarDate,
    minute: toLogicalMinute(clockMinute, dayStartHour),
  };
}

/** A time skipped by daylight saving resolves forward by the gap; a repeated time resolves to its first occurrence. */
export function getInstant({ date, minute }: LogicalTime, dayStartHour: number): Date {
  const day = toLocalDate(date);
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), dayStartHour, minute);
}

/** Converts minutes since the day start to minutes since midnight, 0–1439. */
export function toClockMinute(logicalMinute: number, dayStartHour: number): number {
  return wrapMinute(logicalMinute + dayStartHour * MINUTES_PER_HOUR);
}

/** Converts minutes since midnight to minutes since the day start, 0–1439. */
export function toLogicalMinute(clockMinute: number, dayStartHour: number): number {
  return wrapMinute(clockMinute - dayStartHour * MINUTES_PER_HOUR);
}

function wrapMinute(minute: number): number {
  return ((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}
