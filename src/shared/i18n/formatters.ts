import { getWeekdayIndex, type DateRange } from '@/domain/calendar-date';
import type { Language } from '@/domain/language';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toClockMinute } from '@/domain/logical-day';
import type { MinuteRange } from '@/domain/minute-range';
import { DATE_TIME_PATTERNS, type DateParts } from './date-time-patterns';

export type FormatOptions = { language: Language; use12h: boolean; dayStartHour: number };

/** The digits and the AM/PM marker separately; the marker is null in the 24-hour format. */
export type TimeParts = { digits: string; dayPeriod: string | null };

export type Formatters = {
  /** From minutes since midnight: "09:05", "9:05 AM", "午前9:05". */
  formatClockTime(clockMinute: number): string;
  /** From minutes since the day start. */
  formatTime(minute: number): string;
  /** Like `formatTime`, but midnight is "24:00" in the 24-hour format. */
  formatEndTime(minute: number): string;
  formatTimeRange(range: MinuteRange): string;
  formatTimeParts(minute: number): TimeParts;
  /** An axis label, from minutes since the day start: "15", "3pm", "午後3". */
  formatHour(minute: number): string;
  /** "2h 15m", "2時間15分". */
  formatDuration(minutes: number): string;
  /** "+2h", "−30m", "±0". */
  formatDurationChange(minutes: number): string;
  /** "Wed, Jan 13", "1月13日(水)". */
  formatDate(date: string): string;
  /** "Wed, Jan 13, 2027", "2027年1月13日(水)". */
  formatFullDate(date: string): string;
  /** `formatDate` within the year of `today`, and `formatFullDate` outside it. */
  formatDateNear(date: string, today: string): string;
  /** "Jan 13", "1月13日". */
  formatMonthDay(date: string): string;
  /** "Jan 7 – 13", "Dec 31 – Jan 6". Pass `includesYear` where the year is not evident. */
  formatDateRange(range: DateRange, includesYear?: boolean): string;
  /** "January 2027", "2027年1月". */
  formatMonth(date: string): string;
  /** "Jan", "1月". */
  formatShortMonth(date: string): string;
  /** "J", "1". */
  formatNarrowMonth(date: string): string;
  /** "2027", "2027年". */
  formatYear(date: string): string;
  /** Monday is 0: "M", "Mon", "Monday". */
  formatWeekday(weekdayIndex: number, width: 'narrow' | 'short' | 'long'): string;
};

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function getDateParts(date: string): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function createFormatters({ language, use12h, dayStartHour }: FormatOptions): Formatters {
  const patterns = DATE_TIME_PATTERNS[language];

  function getClockParts(clockMinute: number): TimeParts & { hour: number } {
    const hour = Math.floor(clockMinute / MINUTES_PER_HOUR);
    const minuteDigits = padTwoDigits(clockMinute % MINUTES_PER_HOUR);
    if (!use12h) return { hour, digits: `${padTwoDigits(hour)}:${minuteDigits}`, dayPeriod: null };
    const twelveHour = hour % 12 || patterns.firstHourOfPeriod;
    const dayPeriod = patterns.dayPeriods[hour % 24 < 12 ? 0 : 1];
    return { hour: twelveHour, digits: `${twelveHour}:${minuteDigits}`, dayPeriod };
  }

  function formatClockTime(clockMinute: number): string {
    const { digits, dayPeriod } = getClockParts(clockMinute);
    return dayPeriod ? patterns.formatTime(digits, dayPeriod) : digits;
  }

  function formatDuration(minutes: number): string {
    const hours = Math.floor(Math.round(minutes) / MINUTES_PER_HOUR);
    const remainder = Math.round(minutes) % MINUTES_PER_HOUR;
    const hourText = hours > 0 ? `${String(hours).replace(/\B(?=(\d{3})+$)/g, ',')}${patterns.hourUnit}` : '';
    const minuteText = remainder > 0 || hours === 0 ? `${remainder}${patterns.minuteUnit}` : '';
    return [hourText, minuteText].filter(Boolean).join(patterns.unitSeparator);
  }

  const formatTime = (minute: number): string => formatClockTime(toClockMinute(minute, dayStartHour));
  const formatEndTime = (minute: number): string =>
    formatClockTime(toClockMinute(minute, dayStartHour) || MINUTES_PER_DAY);
  const addWeekday = (dateText: string, date: string): string =>
    patterns.addWeekday(dateText, patterns.weekdays.short[getWeekdayIndex(date)]!);
  const formatDate = (date: string): string => addWeekday(patterns.formatMonthDay(getDateParts(date)), date);
  const formatFullDate = (date: string): string => addWeekday(patterns.formatYearMonthDay(getDateParts(date)), date);

  return {
    formatClockTime,
    formatTime,
    formatEndTime,
    formatTimeRange: ({ startMin, endMin }) => `${formatTime(startMin)} – ${formatEndTime(endMin)}`,
    formatTimeParts(minute) {
      const { digits, dayPeriod } = getClockParts(toClockMinute(minute, dayStartHour));
      return { digits, dayPeriod };
    },
    formatHour(minute) {
      const { hour, dayPeriod } = getClockParts(toClockMinute(minute, dayStartHour));
      return dayPeriod ? patterns.formatHour(hour, dayPeriod) : String(hour);
    },
    formatDuration,
    formatDurationChange: (minutes) =>
      Math.round(minutes) === 0 ? '±0' : `${minutes > 0 ? '+' : '−'}${formatDuration(Math.abs(minutes))}`,
    formatDate,
    formatFullDate,
    formatDateNear: (date, today) => (date.slice(0, 4) === today.slice(0, 4) ? formatDate(date) : formatFullDate(date)),
    formatMonthDay: (date) => patterns.formatMonthDay(getDateParts(date)),
    formatDateRange({ from, to }, includesYear = false) {
      const format = includesYear ? patterns.formatYearMonthDay : patterns.formatMonthDay;
      if (from === to) return format(getDateParts(from));
      const formatEnd = !includesYear && from.slice(0, 7) === to.slice(0, 7) ? patterns.formatDay : format;
      return `${format(getDateParts(from))} – ${formatEnd(getDateParts(to))}`;
    },
    formatMonth: (date) => patterns.formatMonth(getDateParts(date)),
    formatShortMonth: (date) => patterns.formatShortMonth(getDateParts(date)),
    formatNarrowMonth: (date) => patterns.formatNarrowMonth(getDateParts(date)),
    formatYear: (date) => patterns.formatYear(getDateParts(date)),
    formatWeekday: (weekdayIndex, width) => patterns.weekdays[width][weekdayIndex]!,
  };
}
