import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from '@/domain/math';
import { getDailyAverage, type DateGrouping, type TrendPoint } from '@/domain/trend';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useRangeFormatter } from '@/shared/i18n/use-range-formatter';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';
import { useToday } from '@/stores/hooks';
import { ScrubArea } from './ScrubArea';
import { CHART_HEIGHT, getPointX, getTrendLayout } from './trend-layout';
import { TrendDateAxis } from './TrendDateAxis';
import { TrendLines } from './TrendLines';
import { TrendTooltip } from './TrendTooltip';
import { useContentWidth } from './use-content-width';
import type { Series } from './use-series-lookup';

type TrendChartProps = { points: readonly TrendPoint[]; grouping: DateGrouping; seriesList: readonly Series[] };

export const TrendChart = memo(function TrendChart({ points, grouping, seriesList }: TrendChartProps) {
  const { t } = useTranslation();
  const { formatDateNear, formatMonth, formatDuration } = useFormatters();
  const formatRange = useRangeFormatter();
  const today = useToday();
  const width = useContentWidth();
  const layout = getTrendLayout(width, points.length);
  const [requestedPoint, setRequestedPoint] = useState<TrendPoint | null>(null);
  // New data has new point objects, which clears the selection.
  const selectedIndex = requestedPoint ? points.indexOf(requestedPoint) : -1;
  const selectedPoint = points[selectedIndex];
  const groupingLabel = t(`analytics.trend.grouping.${grouping}`);

  function findNearestPoint(x: number): TrendPoint {
    return points[clamp(Math.round((x - getPointX(layout, 0)) / layout.spacing), 0, points.length - 1)]!;
  }

  function formatPointTitle({ range }: TrendPoint): string {
    if (grouping === 'day') return formatDateNear(range.from, today);
    return grouping === 'week' ? formatRange(range) : formatMonth(range.from);
  }

  function describePoint(point: TrendPoint): string {
    const values = seriesList.map(({ id, name }) => `${name} ${formatDuration(getDailyAverage(point.totals, id))}`);
    return [formatPointTitle(point), ...values].join(', ');
  }

  return (
    <View style={styles.container}>
      <Text variant="caption" color="textSecondary">
        {groupingLabel}
      </Text>
      {seriesList.length === 0 ? (
        <View style={[styles.plot, styles.hint]}>
          <Text color="textSecondary" align="center">
            {t('analytics.trend.noSeries')}
          </Text>
        </View>
      ) : (
        <ScrubArea
          accessible
          role="slider"
          aria-label={t('analytics.trend.description', { grouping: groupingLabel })}
          aria-valuemin={1}
          aria-valuemax={points.length}
          aria-valuenow={Math.max(0, selectedIndex) + 1}
          aria-valuetext={describePoint(selectedPoint ?? points[0]!)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const nextIndex = Math.max(0, selectedIndex) + (nativeEvent.actionName === 'increment' ? 1 : -1);
            setRequestedPoint(points[clamp(nextIndex, 0, points.length - 1)]!);
          }}
          onTap={({ x }) => setRequestedPoint(findNearestPoint(x) === selectedPoint ? null : findNearestPoint(x))}
          onScrub={({ x }) => setRequestedPoint(findNearestPoint(x))}
          style={styles.plot}
        >
          <TrendLines points={points} seriesList={seriesList} width={width} />
          <TrendDateAxis points={points} grouping={grouping} layout={layout} />
          {selectedPoint && (
            <TrendTooltip
              title={formatPointTitle(selectedPoint)}
              totals={selectedPoint.totals}
              seriesList={seriesList}
              x={getPointX(layout, selectedIndex)}
              chartWidth={width}
            />
          )}
        </ScrubArea>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  plot: { height: CHART_HEIGHT, marginTop: SPACING.xs },
  hint: { justifyContent: 'center' },
});
