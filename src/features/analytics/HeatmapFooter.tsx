import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTES_PER_HOUR } from '@/domain/logical-day';
import { findBusiestHour, getHourlyMinutes, getHourRange } from '@/domain/time-slots';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useOpenDay } from '@/shared/navigation/use-open-day';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import { useToday } from '@/stores/hooks';
import type { Heatmap, HeatmapCell } from './use-heatmap';

type HeatmapFooterProps = { heatmap: Heatmap; selectedCell: HeatmapCell | null };

/** The selected cell if there is one, else the busiest hour and the legend. */
export const HeatmapFooter = memo(function HeatmapFooter({ heatmap, selectedCell }: HeatmapFooterProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.footer, { borderColor: colors.divider }]}>
      {selectedCell ? <CellDetail heatmap={heatmap} cell={selectedCell} /> : <Summary heatmap={heatmap} />}
    </View>
  );
});

function CellDetail({ heatmap, cell: { date, hourIndex } }: { heatmap: Heatmap; cell: HeatmapCell }): ReactElement {
  const { t } = useTranslation();
  const { formatDateNear, formatTimeRange } = useFormatters();
  const today = useToday();
  const openDay = useOpenDay();
  const minutes = getHourlyMinutes(heatmap.minutesByDate, date)[hourIndex]!;

  return (
    <>
      <Text variant="heading" isTabular isCompact style={styles.minutes}>
        {t('analytics.minutes', { minutes })}
      </Text>
      <View style={styles.text}>
        <Text variant="captionStrong">{formatDateNear(date, today)}</Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {formatTimeRange(getHourRange(hourIndex))}
        </Text>
      </View>
      <TextButton label={t('analytics.timeSlots.openDay')} variant="captionStrong" onPress={() => openDay(date)} />
    </>
  );
}

function Summary({ heatmap: { hourlyTotals, shades } }: { heatmap: Heatmap }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const busiestHour = findBusiestHour(hourlyTotals);

  return (
    <>
      <View accessible style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {t(busiestHour === null ? 'analytics.timeSlots.noTime' : 'analytics.timeSlots.busiestHour')}
        </Text>
        {busiestHour !== null && (
          <Text variant="captionStrong" isTabular isCompact>
            {formatTimeRange(getHourRange(busiestHour))}
          </Text>
        )}
      </View>
      <View accessible role="img" aria-label={t('analytics.timeSlots.legend')} style={styles.legend}>
        <Text variant="microRegular" color="textSecondary" isCompact>
          0
        </Text>
        {shades.map((shade, level) => (
          <View key={level} style={[styles.swatch, { backgroundColor: shade }]} />
        ))}
        <Text variant="microRegular" color="textSecondary" isCompact>
          {t('analytics.minutes', { minutes: MINUTES_PER_HOUR })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  minutes: { minWidth: 44 },
  text: { flex: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 11, height: 11, borderRadius: 2.5 },
});
