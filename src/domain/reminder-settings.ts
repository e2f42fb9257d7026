import { z } from 'zod';
import { normalizeLine, parseLine } from './text';

/** In code points. */
export const MAX_REMINDER_TEXT_LENGTH = 100;

/** Minutes since midnight. */
const clockMinuteSchema = z.int().min(0).max(1439);

const reminderSchema = z.object({
  enabled: z.boolean(),
  /** Null selects the default text in the current language. */
  text: z.string().nullable(),
});

const timedReminderSchema = reminderSchema.extend({ clockMinute: clockMinuteSchema });

/** Without `clockMinute`, the reminder keeps the time of day of the last block save. */
const missingInputReminderSchema = reminderSchema.extend({ clockMinute: clockMinuteSchema.optional() });

export const reminderSettingsSchema = z.object({
  block: reminderSchema.default({ enabled: true, text: null }),
  morning: timedReminderSchema.default({ enabled: true, text: null, clockMinute: 7 * 60 + 30 }),
  evening: timedReminderSchema.default({ enabled: true, text: null, clockMinute: 21 * 60 + 30 }),
  missingInput: missingInputReminderSchema.default({ enabled: true, text: null }),
  dailyReport: timedReminderSchema.default({ enabled: false, text: null, clockMinute: 22 * 60 }),
  weeklyReport: timedReminderSchema.default({ enabled: true, text: null, clockMinute: 20 * 60 }),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
export type ReminderKind = keyof ReminderSettings;
/** The shape that the settings of every kind fit. */
export type ReminderSetting = { enabled: boolean; text: string | null; clockMinute?: number };

export const DEFAULT_REMINDER_SETTINGS = reminderSettingsSchema.parse({});
export const REMINDER_KINDS = reminderSettingsSchema.keyof().options;

/**
 * Returns null for a blank `text` or one equal to `defaultText`, so that it keeps following the language. Throws a
 * `RuleError` for a text that is too long.
 */
export function parseReminderText(text: string, defaultText: string): string | null {
  const line = normalizeLine(text);
  return line === '' || line === defaultText ? null : parseLine(line, MAX_REMINDER_TEXT_LENGTH);
}
