import { z } from 'zod';

const reminderSchema = z.object({
  enabled: z.boolean(),
  /** Null selects the default text in the current language. */
  text: z.string().nullable(),
});

const timedReminderSchema = reminderSchema.extend({
  /** Minutes since midnight. */
  clockMinute: z.int().min(0).max(1439),
});

export const reminderSettingsSchema = z.object({
  block: reminderSchema.default({ enabled: true, text: null }),
  morning: timedReminderSchema.default({ enabled: true, text: null, clockMinute: 7 * 60 + 30 }),
  evening: timedReminderSchema.default({ enabled: true, text: null, clockMinute: 21 * 60 + 30 }),
  missingInput: reminderSchema.default({ enabled: true, text: null }),
  dailyReport: timedReminderSchema.default({ enabled: false, text: null, clockMinute: 22 * 60 }),
  weeklyReport: timedReminderSchema.default({ enabled: true, text: null, clockMinute: 20 * 60 }),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
