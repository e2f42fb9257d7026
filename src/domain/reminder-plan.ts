import { millisecondsInMinute } from 'date-fns/constants';
import { groupBlocksByDate, type Block } from './block';
import type { LocalNotification, NotificationContent } from './local-notification';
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

function createReminder(kind: ReminderKind, { date, at }: Occurrence, content: NotificationContent): LocalNotification {
  return { id: formatReminderId({ kind, date }, at), at, ...content };
}

function listBlockReminders({ now, dayStartHour, settings, blocks, messages }: ReminderInput): LocalNotification[] {
  if (!settings.block.enabled) return [];
  const blocksByDate = groupBlocksByDate(blocks);

  return blocks.flatMap((block) => {
    const { id, date, startMin, notifyOffset } = block;
    if (notifyOffset === null) return [];
    const start = getInstant({ date, minute: startMin }, dayStartHour);
    const at = new Date(start.getTime() - notifyOffset * millisecondsInMinute);
    if (at <= now) return [];
    const joined = joinParts([block, findNextPart(block, blocksByDate)]);
    const content = getBlockReminderContent(joined, settings.block.text, messages);
    return { id: formatReminderId({ kind: 'block', date }, at, id), at, ...content };
  });
}

function listRecurringReminders(input: ReminderInput): LocalNotification[] {
  return RECURRING_KINDS.flatMap((kind) => {
    const { enabled, text, clockMinute } = input.settings[kind];
    if (!enabled) return [];
    const content = getReminderContent(kind, text, input.messages);
    return listOccurrences({ kind, clockMinute }, MAX_PENDING_COUNT, input).map((occurrence) =>
      createReminder(kind, occurrence, content),
    );
  });
}

/** Returns at most one reminder. */
function listMissingInputReminders(input: ReminderInput): LocalNotification[] {
  const { enabled, text, clockMinute } = input.settings.missingInput;
  if (!enabled || input.lastBlockSavedAt === null) return [];
  const at = getMissingInputInstant(input.lastBlockSavedAt, clockMinute);
  if (at <= input.now) return [];
  const { date } = getLogicalTime(at, input.dayStartHour);
  return [createReminder('missingInput', { date, at }, getReminderContent('missingInput', text, input.messages))];
}

function sortByTime(notifications: LocalNotification[]): LocalNotification[] {
  return notifications.sort((first, second) => first.at.getTime() - second.at.getTime());
}

/** The nearest `MAX_PENDING_COUNT` notifications in time order. The missing-input reminder is never displaced. */
export function listDesiredNotifications(input: ReminderInput): LocalNotification[] {
  const reserved = listMissingInputReminders(input);
  const others = sortByTime([...listBlockReminders(input), ...listRecurringReminders(input)]);
  return sortByTime([...reserved, ...others.slice(0, MAX_PENDING_COUNT - reserved.length)]);
}
