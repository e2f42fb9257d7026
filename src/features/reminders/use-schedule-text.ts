import { useTranslation } from 'react-i18next';
import { getWeekdayIndex, toDateString } from '@/domain/calendar-date';
import type { ReminderKind } from '@/domain/reminder-settings';
import { isAboutPreviousDay, listOccurrences, MISSING_INPUT_DAY_COUNT } from '@/domain/reminder-times';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useDayStartHour } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';

/** Says when a reminder fires: "Every Sunday at 20:00". */
export function useScheduleText(kind: ReminderKind, clockMinute: number | undefined): string {
  const { t } = useTranslation();
  const { formatClockTime, formatWeekday } = useFormatters();
  const { clock } = useStores().services;
  const dayStartHour = useDayStartHour();
  const dayCount = MISSING_INPUT_DAY_COUNT;

  if (kind === 'block') return t('reminders.schedule.block');
  if (clockMinute === undefined) return t('reminders.schedule.missingInput', { dayCount });

  const time = formatClockTime(clockMinute);
  if (kind === 'missingInput') return t('reminders.schedule.missingInputAtTime', { dayCount, time });
  if (kind === 'weeklyReport') {
    const [next] = listOccurrences({ kind, clockMinute }, 1, { now: clock.getNow(), dayStartHour });
    const weekday = formatWeekday(getWeekdayIndex(toDateString(next!.at)), 'long');
    return t('reminders.schedule.weekly', { weekday, time });
  }
  const key = isAboutPreviousDay(kind, clockMinute, dayStartHour) ? 'dailyAboutPreviousDay' : 'daily';
  return t(`reminders.schedule.${key}`, { time });
}
