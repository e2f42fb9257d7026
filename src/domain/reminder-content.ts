import type { BlockContent } from './block';
import type { NotificationContent } from './local-notification';
import type { MinuteRange } from './minute-range';
import type { ReminderKind } from './reminder-settings';

type FixedTitleKind = Exclude<ReminderKind, 'block'>;

export type NotifiedBlock = Pick<BlockContent, 'title' | 'startMin' | 'endMin' | 'notifyOffset'>;

/** The wording of notifications in one language and clock format. */
export type ReminderMessages = {
  channelName: string;
  /** Shown when the user refuses the permission that a block's notification needs. */
  deniedNotice: string;
  /** Replaces the text of the last scheduled block reminder when later ones did not fit. */
  refillText: string;
  titles: Record<FixedTitleKind, string>;
  defaultTexts: Record<ReminderKind, string>;
  formatBlockTitle(block: NotifiedBlock): string;
  formatTimeRange(range: MinuteRange): string;
};

export function getReminderContent(
  kind: FixedTitleKind,
  text: string | null,
  messages: ReminderMessages,
): NotificationContent {
  return { title: messages.titles[kind], body: text ?? messages.defaultTexts[kind] };
}

export function getBlockReminderContent(
  block: NotifiedBlock,
  text: string | null,
  messages: ReminderMessages,
): NotificationContent {
  return {
    title: messages.formatBlockTitle(block),
    body: `${messages.formatTimeRange(block)} · ${text ?? messages.defaultTexts.block}`,
  };
}
