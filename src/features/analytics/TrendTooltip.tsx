import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PeriodTotals } from '@/domain/time-totals';
import { getDailyAverage } from '@/domain/trend';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { ColorDot } from '@/shared/ui/ColorDot';
import { Text } from '@/shared/ui/Text';
import { PLOT_HEIGHT } from './trend-layout';
import type { Series } from './use-series-lookup';

const MAX_SERIES_COUNT = 7;
const MAX_WIDTH = 200;

type TrendTooltipProps = {
  title: string;
  totals: PeriodTotals;
  seriesList: readonly Series[];
  x: number;
  chartWidth: number;
};

/** A cursor at `x`, and the largest values there on whichever side has more room. */
export function TrendTooltip({ title, totals, seriesList, x, chartWidth }: TrendTooltipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const rows = seriesList
    .map((series) => ({ ...series, minutes: getDailyAverage(totals, series.id) }))
    .sort((first, second) => second.minutes - first.minutes);
  const position = x > chartWidth / 2 ? { right: chartWidth - x + SPACING.sm } : { left: x + SPACING.sm };
  const maxWidth = Math.min(MAX_WIDTH, Math.max(x, chartWidth - x));

  return (
    <>
      <View style={[styles.cursor, { left: x - 0.5, backgroundColor: colors.textSecondary }]} />
      <View
        style={[styles.tooltip, position, { maxWidth, backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        <Text variant="micro">{title}</Text>
        {rows.slice(0, MAX_SERIES_COUNT).map(({ id, name, color, minutes }) => (
          <View key={id} style={styles.row}>
            <ColorDot color={color} size={8} />
            <Text variant="microRegular" color="textSecondary" isCompact style={styles.name}>
              {name}
            </Text>
            <Text variant="micro" isTabular isCompact style={styles.value}>
              {formatDuration(minutes)}
            </Text>
          </View>
        ))}
        {rows.length > MAX_SERIES_COUNT && (
          <Text variant="microRegular" color="textSecondary" isCompact>
            {t('analytics.trend.moreSeries', { seriesCount: rows.length - MAX_SERIES_COUNT })}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: SPACING.sm, height: PLOT_HEIGHT + SPACING.xs, width: 1, pointerEvents: 'none' },
  tooltip: {
    position: 'absolute',
    top: 0,
    gap: 3,
    padding: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 0 },
});
