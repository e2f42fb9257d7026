import FilterIcon from '@material-symbols/svg-400/rounded/filter_list.svg';
import AnalyticsIcon from '@material-symbols/svg-400/rounded/monitoring.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DAYS_PER_WEEK, WEEKDAY_INDEXES } from '@/domain/calendar-date';
import { useOpenDay } from '@/shared/navigation/use-open-day';
import { EmptyState } from '@/shared/ui/EmptyState';
import { useToday } from '@/stores/hooks';

type EmptyPeriodProps = {
  weekdayIndexes: readonly number[];
  onWeekdaysChange: (weekdayIndexes: readonly number[]) => void;
};

export function EmptyPeriod({ weekdayIndexes, onWeekdaysChange }: EmptyPeriodProps): ReactElement {
  const { t } = useTranslation();
  const openDay = useOpenDay();
  const today = useToday();

  if (weekdayIndexes.length < DAYS_PER_WEEK) {
    return (
      <EmptyState
        icon={FilterIcon}
        title={t('analytics.empty.filteredTitle')}
        message={t('analytics.empty.filteredMessage')}
        action={{ label: t('analytics.empty.filteredAction'), onPress: () => onWeekdaysChange(WEEKDAY_INDEXES) }}
      />
    );
  }
  return (
    <EmptyState
      icon={AnalyticsIcon}
      title={t('analytics.empty.title')}
      message={t('analytics.empty.message')}
      action={{ label: t('analytics.empty.action'), onPress: () => openDay(today) }}
    />
  );
}
