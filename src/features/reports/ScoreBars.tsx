import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekdayIndex, isDateInRange, type DateRange } from '@/domain/calendar-date';
import { mixColors } from '@/domain/color';
import type { PeriodLevel } from '@/domain/report-period';
import type { ScoreBucket } from '@/domain/report-summary';
import { MAX_SCORE } from '@/domain/score';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING, TYPOGRAPHY } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from '@/shared/ui/Text';
import { TitledCard } from '@/shared/ui/TitledCard';
import { Touchable } from '@/shared/ui/Touchable';
import { useToday } from '@/stores/hooks';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
const BAR_TINT = 0.5;

type ScoreBarsProps = { level: PeriodLevel; buckets: readonly ScoreBucket[]; onPress: (range: DateRange) => void };

/** The best score has the strongest bar. Every bar up to today opens its own report. */
export function ScoreBars({ level, buckets, onPress }: ScoreBarsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatDateRange, formatMonth, formatNarrowMonth, formatWeekday } = useFormatters();
  const today = useToday();
  const bestScore = Math.max(...buckets.map(({ score }) => score ?? 0));

  function getBarColor(score: number | null): string {
    if (score === null) return colors.unrecorded;
    return score === bestScore ? colors.accent : mixColors(colors.accent, colors.surface, BAR_TINT);
  }

  function formatLabels(range: DateRange): { name: string; axisLabel: string } {
    const { from, to } = range;
    switch (level) {
      case 'week':
        return { name: formatDate(from), axisLabel: formatWeekday(getWeekdayIndex(from), 'short') };
      case 'month': {
        const dayNumbers = new Set([from, to].map((date) => Number(date.slice(8))));
        return { name: formatDateRange(range), axisLabel: [...dayNumbers].join('–') };
      }
      case 'year':
        return { name: formatMonth(from), axisLabel: formatNarrowMonth(from) };
    }
  }

  return (
    <TitledCard title={t(`reports.chart.${level}`)}>
      <View style={styles.chart}>
        {buckets.map(({ range, score }) => {
          const { name, axisLabel } = formatLabels(range);
          const isCurrent = isDateInRange(today, range);
          const scoreText = score === null ? t('reports.chart.noScore') : t('reports.chart.score', { score });
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * (score ?? 0)) / MAX_SCORE);
          return (
            <View key={range.from} style={styles.column}>
              <Touchable
                aria-label={`${name}, ${scoreText}`}
                disabled={range.from > today}
                onPress={() => onPress(range)}
                style={styles.target}
              >
                <Text variant="micro" allowFontScaling={false} isTabular>
                  {score}
                </Text>
                <View style={[styles.bar, { height, backgroundColor: getBarColor(score) }]} />
              </Touchable>
              <Text
                aria-hidden
                variant={isCurrent ? 'micro' : 'microRegular'}
                color={isCurrent ? 'accent' : 'textSecondary'}
                align="center"
                isCompact
                style={isCurrent && styles.currentLabel}
              >
                {axisLabel}
              </Text>
            </View>
          );
        })}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  column: { flex: 1, gap: SPACING.xs },
  target: {
    height: MAX_BAR_HEIGHT + TYPOGRAPHY.micro.lineHeight + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  bar: { width: '62%', maxWidth: 32, borderRadius: 5 },
  currentLabel: { textDecorationLine: 'underline' },
});
