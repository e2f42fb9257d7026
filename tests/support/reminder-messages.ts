import type { Language } from '@/domain/language';
import { createReminderMessages } from '@/features/reminders/reminder-messages';
import { createI18n } from '@/shared/i18n/create-i18n';
import { createFormatters } from '@/shared/i18n/formatters';

export function createTestReminderMessages(language: Language = 'en') {
  const formatters = createFormatters({ language, use12h: false, dayStartHour: 0 });
  return createReminderMessages(createI18n(language).t, formatters);
}
