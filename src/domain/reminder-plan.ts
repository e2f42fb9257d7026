import { millisecondsInMinute } from 'date-fns/constants';
import { groupBlocksByDate, type Block } from './block';
import type { LocalNotification } from './local-notification';
import { getInstant, getLogicalTime } from './logical-day';
import { findNextPart, joinParts } from './overnight';
import { getBlockReminderContent, getReminderContent, type ReminderMessages } from './reminder-content';
import { formatReminderId } from './reminder-id';
import type { ReminderKind, ReminderSettings } from './reminder-settings';
import { getMissingInputInstant, listOccurrences, RECURRING_KINDS, type Occurrence } from './reminder-times';

/** Notifee's limit on Android. iOS allows 64. */
export const MAX_PENDING_COUNT = 50;

export type ReminderInput = {
  now: Date;
  dayStartHour: number;
  settings: ReminderSettings;
  /** The upcoming blocks that have a notification, and the second parts of the overnight ones. */
  blocks: readonly Block[];
  lastBlockSavedAt: number | null;
  messages: ReminderMessages;
};

/** A notification without its text, which is formatted only for those that are kept. */
type Reminder = Occurrence & ({ kind: 'block'; block: Block } | { kind: Exclude<ReminderKind, 'block'> });

function listBlockReminders({ now, dayStartHour, settings, blocks }: ReminderInput): Reminder[] {
  if (!settings.block.enabled) return [];
  return blocks.flatMap((block) => {
    const { date, startMin, notifyOffset } = block;
    if (notifyOffset === null) return [];
    const start = getInstant({ date, minute: startMin }, dayStartHour);
    const at = new Date(start.getTime() - notifyOffset * millisecondsInMinute);
    return at > now ? [{ kind: 'block', date, at, block }] : [];
  });
}

function listRecurringReminders(input: ReminderInput): Reminder[] {
  return RECURRING_KINDS.flatMap((kind) => {
    const { enabled, clockMinute } = input.settings[kind];
    if (!enabled) return [];
    return listOccurrences({ kind, clockMinute }, MAX_PENDING_COUNT, input).map(({ date, at }) => ({ kind, date, at }));
  });
}

/** Returns at most one reminder. */
function listMissingInputReminders({ now, dayStartHour, settings, lastBlockSavedAt }: ReminderInput): Reminder[] {
  if (!settings.missingInput.enabled || lastBlockSavedAt === null) return [];
  const at = getMissingInputInstant(lastBlockSavedAt, settings.missingInput.clockMinute);
  return at > now ? [{ kind: 'missingInput', date: getLogicalTime(at, dayStartHour).date, at }] : [];
}

function compareTimes(first: Reminder, second: Reminder): number {
  return first.at.getTime() - second.at.getTime();
}

/**
 * The nearest `MAX_PENDING_COUNT` notifications in time order. The missing-input reminder is never displaced. When some
 * block reminders do not fit, the last one that does asks the user to open the app.
 */
export function listDesiredNotifications(input: ReminderInput): LocalNotification[] {
  const { settings, messages } = input;
  const blocksByDate = groupBlocksByDate(input.blocks);
  const others = [...listBlockReminders(input), ...listRecurringReminders(input)].sort(compareTimes);
  const candidates = [...listMissingInputReminders(input), ...others];
  const kept = candidates.slice(0, MAX_PENDING_COUNT).sort(compareTimes);
  const hasDroppedBlock = candidates.slice(MAX_PENDING_COUNT).some(({ kind }) => kind === 'block');
  const lastBlockReminder = kept.filter(({ kind }) => kind === 'block').at(-1);

  return kept.map((reminder) => {
    const { kind, at } = reminder;
    const { text } = settings[kind];
    if (kind !== 'block')
      return { id: formatReminderId(reminder, at), at, ...getReminderContent(kind, text, messages) };
    const { block } = reminder;
    const joined = joinParts([block, findNextPart(block, blocksByDate)]);
    const blockText = hasDroppedBlock && reminder === lastBlockReminder ? messages.refillText : text;
    return {
      id: formatReminderId(reminder, at, block.id),
      at,
      ...getBlockReminderContent(joined, blockText, messages),
    };
  });
}
