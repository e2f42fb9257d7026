import { REMINDER_KINDS, type ReminderKind } from './reminder-settings';

/** What a press opens: the day or the report of the logical date `date`. */
export type ReminderTarget = { kind: ReminderKind; date: string };

/**
 * The id contains `at`, so a change of time cancels one id and schedules another. Cancelling and scheduling the same
 * id would race on Android.
 */
export function formatReminderId({ kind, date }: ReminderTarget, at: Date, blockId?: string): string {
  return `${kind}:${date}:${at.getTime()}${blockId ? `:${blockId}` : ''}`;
}

/** Returns null for an id that `formatReminderId` did not produce. */
export function parseReminderId(id: string): ReminderTarget | null {
  const [prefix, date] = id.split(':');
  const kind = REMINDER_KINDS.find((candidate) => candidate === prefix);
  return kind && date ? { kind, date } : null;
}
