import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { MINUTES_PER_HOUR } from '@/domain/logical-day';
import { chooseValueAxis, getDailyAverage, type TrendPoint } from '@/domain/trend';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { TYPOGRAPHY } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { getTrendLayout, PLOT_HEIGHT, VALUE_AXIS_WIDTH } from './trend-layout';
import type { Series } from './use-series-lookup';

const MAX_MARKED_POINT_COUNT = 14;
const MARKER_RADIUS = 3.5;
const UNRECORDED_DASH_PATTERN = [5, 4];

type TrendLinesProps = { points: readonly TrendPoint[]; seriesList: readonly Series[]; width: number };

/** The lines, the rules and the value axis. Memoized, so that scrubbing does not redraw them. */
export const TrendLines = memo(function TrendLines({ points, seriesList, width }: TrendLinesProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { formatDuration } = useFormatters();
  const { plotWidth, firstOffset, spacing } = getTrendLayout(width, points.length);
  const hasMarkers = points.length <= MAX_MARKED_POINT_COUNT;

  const dataSet = seriesList.map(({ id, color }) => ({
    data: points.map(({ totals }) => ({ value: getDailyAverage(totals, id) })),
    color,
    thickness: 2,
    dataPointsColor: color,
    dataPointsRadius: MARKER_RADIUS,
    hideDataPoints: !hasMarkers,
    strokeDashArray: id === null ? UNRECORDED_DASH_PATTERN : undefined,
  }));
  const maxMinutes = Math.max(0, ...dataSet.map(({ data }) => Math.max(...data.map(({ value }) => value))));
  const { stepMinutes, stepCount } = chooseValueAxis(maxMinutes);
  // "90m" fits the axis where "1h 30m" does not, so an axis with steps under an hour counts in minutes throughout.
  const formatAxisValue = (minutes: number): string =>
    stepMinutes < MINUTES_PER_HOUR ? t('analytics.minutes', { minutes }) : formatDuration(minutes);

  // LineChart has no limit on text scaling, and clips a label that outgrows the axis.
  const { fontFamily, fontSize } = TYPOGRAPHY.microRegular;
  const axisLabelStyle = { fontFamily, fontSize: fontSize / Math.max(1, fontScale), color: colors.textSecondary };

  return (
    <View aria-hidden style={styles.chart}>
      <LineChart
        // LineChart draws `dataSet`, but recomputes its paths only when `data` is a new array.
        data={[]}
        dataSet={dataSet}
        width={plotWidth}
        height={PLOT_HEIGHT}
        initialSpacing={firstOffset}
        spacing={spacing}
        endSpacing={0}
        overflowBottom={MARKER_RADIUS}
        disableScroll
        // Even without `isAnimated`, LineChart runs JavaScript-driven animations for 800 ms per series, one after another.
        animationDuration={0}
        maxValue={stepMinutes * stepCount}
        noOfSections={stepCount}
        yAxisLabelTexts={Array.from({ length: stepCount + 1 }, (_, step) =>
          step === 0 ? '0' : formatAxisValue(step * stepMinutes),
        )}
        yAxisLabelWidth={VALUE_AXIS_WIDTH}
        yAxisTextStyle={axisLabelStyle}
        yAxisThickness={0}
        xAxisColor={colors.divider}
        xAxisLabelsHeight={0}
        rulesType="solid"
        rulesColor={colors.divider}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
});
