import type { Language } from '@/domain/language';

/** January is month 1. */
export type DateParts = { year: number; month: number; day: number };

type DateTimePatterns = {
  dayPeriods: [am: string, pm: string];
  /** English counts 12, 1, … 11; Japanese counts 0, 1, … 11. */
  firstHourOfPeriod: number;
  hourUnit: string;
  minuteUnit: string;
  unitSeparator: string;
  weekdays: Record<'narrow' | 'short' | 'long', readonly string[]>;
  formatTime(digits: string, dayPeriod: string): string;
  formatHour(hour: number, dayPeriod: string): string;
  formatDay(parts: DateParts): string;
  formatMonthDay(parts: DateParts): string;
  formatYearMonthDay(parts: DateParts): string;
  formatMonth(parts: DateParts): string;
  formatShortMonth(parts: DateParts): string;
  formatNarrowMonth(parts: DateParts): string;
  formatYear(parts: DateParts): string;
  addWeekday(dateText: string, weekday: string): string;
};

// prettier-ignore
const ENGLISH_MONTHS = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];
const ENGLISH_WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const JAPANESE_WEEKDAYS = ['月', '火', '水', '木', '金', '土', '日'];

function getShortEnglishMonth({ month }: DateParts): string {
  return ENGLISH_MONTHS[month - 1]!.slice(0, 3);
}

export const DATE_TIME_PATTERNS: Record<Language, DateTimePatterns> = {
  en: {
    dayPeriods: ['AM', 'PM'],
    firstHourOfPeriod: 12,
    hourUnit: 'h',
    minuteUnit: 'm',
    unitSeparator: ' ',
    weekdays: {
      narrow: ENGLISH_WEEKDAYS.map((name) => name.slice(0, 1)),
      short: ENGLISH_WEEKDAYS.map((name) => name.slice(0, 3)),
      long: ENGLISH_WEEKDAYS,
    },
    formatTime: (digits, dayPeriod) => `${digits} ${dayPeriod}`,
    formatHour: (hour, dayPeriod) => `${hour}${dayPeriod.toLowerCase()}`,
    formatDay: ({ day }) => String(day),
    formatMonthDay: (parts) => `${getShortEnglishMonth(parts)} ${parts.day}`,
    formatYearMonthDay: (parts) => `${getShortEnglishMonth(parts)} ${parts.day}, ${parts.year}`,
    formatMonth: ({ year, month }) => `${ENGLISH_MONTHS[month - 1]} ${year}`,
    formatShortMonth: getShortEnglishMonth,
    formatNarrowMonth: (parts) => getShortEnglishMonth(parts).slice(0, 1),
    formatYear: ({ year }) => String(year),
    addWeekday: (dateText, weekday) => `${weekday}, ${dateText}`,
  },
  ja: {
    dayPeriods: ['午前', '午後'],
    firstHourOfPeriod: 0,
    hourUnit: '時間',
    minuteUnit: '分',
    unitSeparator: '',
    weekdays: {
      narrow: JAPANESE_WEEKDAYS,
      short: JAPANESE_WEEKDAYS,
      long: JAPANESE_WEEKDAYS.map((name) => `${name}曜日`),
    },
    formatTime: (digits, dayPeriod) => `${dayPeriod}${digits}`,
    formatHour: (hour, dayPeriod) => `${dayPeriod}${hour}`,
    formatDay: ({ day }) => `${day}日`,
    formatMonthDay: ({ month, day }) => `${month}月${day}日`,
    formatYearMonthDay: ({ year, month, day }) => `${year}年${month}月${day}日`,
    formatMonth: ({ year, month }) => `${year}年${month}月`,
    formatShortMonth: ({ month }) => `${month}月`,
    formatNarrowMonth: ({ month }) => String(month),
    formatYear: ({ year }) => `${year}年`,
    addWeekday: (dateText, weekday) => `${dateText}(${weekday})`,
  },
};
