import FilterIcon from '@material-symbols/svg-400/rounded/filter_list.svg';
import AnalyticsIcon from '@material-symbols/svg-400/rounded/monitoring.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDay } from '@/shared/navigation/use-open-day';
import { EmptyState } from '@/shared/ui/EmptyState';
import { useToday } from '@/stores/hooks';

type EmptyPeriodProps = { isFiltered: boolean; onClearFilter: () => void };

export function EmptyPeriod({ isFiltered, onClearFilter }: EmptyPeriodProps): ReactElement {
  const { t } = useTranslation();
  const openDay = useOpenDay();
  const today = useToday();

  if (isFiltered) {
    return (
      <EmptyState
        icon={FilterIcon}
        title={t('analytics.empty.filteredTitle')}
        message={t('analytics.empty.filteredMessage')}
        action={{ label: t('analytics.empty.filteredAction'), onPress: onClearFilter }}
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
