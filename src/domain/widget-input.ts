import type { BlocksByDate } from './block';
import type { MinuteRange } from './minute-range';

/** Minutes count from the day start. */
export type WidgetFormatters = {
  formatTime(minute: number): string;
  formatEndTime(minute: number): string;
  formatTimeRange(range: MinuteRange): string;
  formatTimeParts(minute: number): { digits: string; dayPeriod: string | null };
  formatHour(minute: number): string;
  formatDuration(minutes: number): string;
  formatMonthDay(date: string): string;
};

export type WidgetMessages = {
  empty: string;
  emptyHint: string;
  finished: string;
  expired: string;
  /** The prefix of the next block's title, with any space that separates the two. */
  nextPrefix: string;
  formatUntil(timeText: string): string;
};

export type WidgetInput = {
  today: string;
  dayStartHour: number;
  /** Covers `getWidgetBlockRange(today)`. */
  blocksByDate: BlocksByDate;
  getCategoryColor(categoryId: string): string;
  colors: { background: string; text: string; textSecondary: string; textDisabled: string; unrecorded: string };
  formatters: WidgetFormatters;
  messages: WidgetMessages;
};
