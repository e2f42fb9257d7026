import type { TFunction } from 'i18next';
import type { ReminderMessages } from '@/domain/reminder-content';
import type { Formatters } from '@/shared/i18n/formatters';

export function createReminderMessages(t: TFunction, { formatTimeRange }: Formatters): ReminderMessages {
  return {
    channelName: t('reminders.channelName'),
    deniedNotice: t('reminders.banner.denied'),
    refillText: t('reminders.refillText'),
    titles: t('reminders.titles', { returnObjects: true }),
    defaultTexts: t('reminders.defaultTexts', { returnObjects: true }),
    formatBlockTitle: ({ title, notifyOffset }) =>
      notifyOffset
        ? t('reminders.blockTitle.before', { title, minutes: notifyOffset })
        : t('reminders.blockTitle.atStart', { title }),
    formatTimeRange,
  };
}
