import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { toDateString } from '@/domain/calendar-date';
import { getLogicalTime } from '@/domain/logical-day';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useStores } from '@/stores/stores-context';

/** Returns a formatter of epoch milliseconds, by calendar date whatever the day start: "Today, 14:20". */
export function useFormatTimestamp(): (timestamp: number) => string {
  const { t } = useTranslation();
  const { formatClockTime, formatDateNear } = useFormatters();
  const currentDate = useStore(useStores().clockStore, ({ now }) => toDateString(now));

  return (timestamp) => {
    const { date, minute } = getLogicalTime(new Date(timestamp), 0);
    return t('account.timestamp', {
      date: date === currentDate ? t('common.today') : formatDateNear(date, currentDate),
      time: formatClockTime(minute),
    });
  };
}
