import type { TFunction } from 'i18next';
import type { ReminderMessages } from '@/domain/reminder-content';
import type { Formatters } from '@/shared/i18n/formatters';

export function createReminderMessages(t: TFunction, { formatTimeRange }: Formatters): ReminderMessages {
  return {
    channelName: t('reminders.channelName'),
    deniedNotice: t('reminders.banner.denied'),
    getTitle: (kind) => t(`reminders.titles.${kind}`),
    getDefaultText: (kind) => t(`reminders.defaultTexts.${kind}`),
    formatBlockTitle: ({ title, notifyOffset }) =>
      notifyOffset
        ? t('reminders.titles.blockBefore', { title, minutes: notifyOffset })
        : t('reminders.titles.blockAtStart', { title }),
    formatTimeRange,
  };
}
