import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSharePercent } from '@/domain/allocation';
import { MINUTES_PER_DAY } from '@/domain/logical-day';
import type { PeriodTotals } from '@/domain/time-totals';
import { getDailyAverage } from '@/domain/trend';
import { ArcLayer, type Arc } from '@/shared/donut-chart/ArcLayer';
import { DonutChart } from '@/shared/donut-chart/DonutChart';
import { useRangeFormatter } from '@/shared/i18n/use-range-formatter';
import { SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from '@/shared/ui/Text';
import type { FilteredPeriod } from './use-analytics';
import type { Series } from './use-series-lookup';

type AllocationDonutProps = {
  period: FilteredPeriod;
  seriesList: readonly Series[];
  size: number;
  /** The donut sits at the bottom of this height, so that the captions of different sizes line up. */
  frameHeight: number;
  isPrimary?: boolean;
  showsDayCount: boolean;
};

/** The daily averages add up to 1,440 minutes, which is one full turn. */
function createArcs(totals: PeriodTotals, seriesList: readonly Series[]): Arc[] {
  const arcs: Arc[] = [];
  for (const { id, color } of seriesList) {
    const startMin = arcs.at(-1)?.endMin ?? 0;
    const minutes = getDailyAverage(totals, id);
    if (minutes > 0) arcs.push({ startMin, endMin: startMin + minutes, color });
  }
  return arcs;
}

/** Leaves the space after the dash as the only one at which a range can wrap. */
function keepDatesUnbroken(rangeLabel: string): string {
  return rangeLabel.replace(/([^–]) /g, '$1\u00a0');
}

export function AllocationDonut({
  period: { range, totals },
  seriesList,
  size,
  frameHeight,
  isPrimary,
  showsDayCount,
}: AllocationDonutProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rangeLabel = useRangeFormatter()(range);
  const percent = getSharePercent(totals.recordedMinutes, totals);
  const emptyArc = { startMin: 0, endMin: MINUTES_PER_DAY, color: colors.unrecorded };

  return (
    <View
      accessible
      role="img"
      aria-label={t('analytics.allocation.donutDescription', { range: rangeLabel, percent })}
      style={{ width: size }}
    >
      <View style={[styles.frame, { height: frameHeight }]}>
        <DonutChart
          size={size}
          holeRatio={0.66}
          center={
            <>
              <Text variant={isPrimary ? 'title' : 'heading'} isCompact>{`${percent}%`}</Text>
              <Text variant="microRegular" color="textSecondary" isCompact>
                {t('analytics.allocation.recorded')}
              </Text>
            </>
          }
        >
          <ArcLayer arcs={totals.dayCount > 0 ? createArcs(totals, seriesList) : [emptyArc]} />
        </DonutChart>
      </View>
      <Text variant="caption" color={isPrimary ? 'text' : 'textSecondary'} align="center">
        {keepDatesUnbroken(rangeLabel)}
      </Text>
      {showsDayCount && (
        <Text variant="microRegular" color="textSecondary" align="center">
          {t('analytics.dayCount', { count: totals.dayCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', marginBottom: SPACING.sm },
});
