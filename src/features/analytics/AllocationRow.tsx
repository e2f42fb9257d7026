import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSharePercent } from '@/domain/allocation';
import type { PeriodTotals } from '@/domain/time-totals';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { ColorDot } from '@/shared/ui/ColorDot';
import { Text } from '@/shared/ui/Text';
import { SeriesRow } from './SeriesRow';

type AllocationRowProps = {
  name: string;
  /** Absent for a row that is not a slice. */
  color?: string;
  isArchived?: boolean;
  totals: PeriodTotals;
  minutes: number;
  /** Null when the previous period has nothing to compare with. */
  previousMinutes: number | null;
};

export function AllocationRow({
  name,
  color,
  isArchived,
  totals,
  minutes,
  previousMinutes,
}: AllocationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatDurationChange } = useFormatters();
  const total = formatDuration(minutes);
  const change = previousMinutes === null ? null : formatDurationChange(minutes - previousMinutes);
  const percent = getSharePercent(minutes, totals);
  const description = change
    ? t('analytics.allocation.changedRowDescription', { name, total, percent, change })
    : t('analytics.allocation.rowDescription', { name, total, percent });

  return (
    <View accessible role="group" aria-label={description}>
      <SeriesRow name={name} isArchived={isArchived} marker={color && <ColorDot color={color} />}>
        <View>
          <Text variant="bodyStrong" align="right" isTabular>
            {total}
          </Text>
          {change && (
            <Text variant="caption" color="textSecondary" align="right" isTabular>
              {change}
            </Text>
          )}
        </View>
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          isTabular
          isCompact
          style={styles.percent}
        >{`${percent}%`}</Text>
      </SeriesRow>
    </View>
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: 40 },
});
