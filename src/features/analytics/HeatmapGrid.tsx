import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DAYS_PER_WEEK, getWeekdayIndex } from '@/domain/calendar-date';
import { HOURS_PER_DAY } from '@/domain/logical-day';
import { getHourlyMinutes, getShadeLevel, listOccupiedRanges, type HourlyMinutesByDate } from '@/domain/time-slots';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useOpenDay } from '@/shared/navigation/use-open-day';
import { Text } from '@/shared/ui/Text';
import { CELL_GAP, createCellOutline, DATE_COLUMN_WIDTH } from './heatmap-layout';

const MIN_HEIGHT_TO_LABEL_EACH_ROW = 20;
const MIN_HEIGHT_TO_SHOW_WEEKDAY = 40;
/** The largest scale at which the widest date fits its column. */
const MAX_DATE_FONT_SCALE = 1.1;

type HeatmapGridProps = {
  dates: readonly string[];
  minutesByDate: HourlyMinutesByDate;
  shades: readonly string[];
  columnWidth: number;
  rowHeight: number;
};

/** The cells and their dates. To a screen reader each row is a sentence that opens its day. */
export const HeatmapGrid = memo(function HeatmapGrid({
  dates,
  minutesByDate,
  shades,
  columnWidth,
  rowHeight,
}: HeatmapGridProps) {
  const { t } = useTranslation();
  const { formatFullDate, formatMonthDay, formatWeekday, formatDuration, formatTimeRange } = useFormatters();
  const openDay = useOpenDay();

  // One path per shade keeps a month at five native views instead of 744.
  const paths = shades.map(() => '');
  const outline = createCellOutline(columnWidth - CELL_GAP, rowHeight - CELL_GAP);
  const columnOffsets = Array.from({ length: HOURS_PER_DAY }, (_, index) =>
    (index * columnWidth + CELL_GAP / 2).toFixed(2),
  );
  dates.forEach((date, rowIndex) => {
    const y = rowIndex * rowHeight + CELL_GAP / 2;
    getHourlyMinutes(minutesByDate, date).forEach((minutes, hourIndex) => {
      paths[getShadeLevel(minutes)] += `M${columnOffsets[hourIndex]} ${y}${outline}`;
    });
  });

  // Compact rows label one date a week, and never two adjacent rows.
  const weekdayCount = new Set(dates.slice(0, DAYS_PER_WEEK).map(getWeekdayIndex)).size;
  const labelInterval = rowHeight >= MIN_HEIGHT_TO_LABEL_EACH_ROW ? 1 : Math.max(2, weekdayCount);

  function describeRow(date: string): string {
    const hourlyMinutes = getHourlyMinutes(minutesByDate, date);
    const total = formatDuration(hourlyMinutes.reduce((sum, minutes) => sum + minutes));
    return [formatFullDate(date), total, ...listOccupiedRanges(hourlyMinutes).map(formatTimeRange)].join(', ');
  }

  return (
    <View>
      <Svg aria-hidden width={columnWidth * HOURS_PER_DAY} height={rowHeight * dates.length} style={styles.cells}>
        {paths.map((path, level) => path !== '' && <Path key={level} d={path} fill={shades[level]} />)}
      </Svg>
      {dates.map((date, rowIndex) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={describeRow(date)}
          accessibilityActions={[{ name: 'activate', label: t('analytics.timeSlots.openDay') }]}
          onAccessibilityAction={() => openDay(date)}
          style={[styles.row, { height: rowHeight }]}
        >
          {rowIndex % labelInterval === 0 && (
            <View style={styles.label}>
              {rowHeight >= MIN_HEIGHT_TO_SHOW_WEEKDAY && (
                <Text variant="micro" isCompact>
                  {formatWeekday(getWeekdayIndex(date), 'short')}
                </Text>
              )}
              <Text variant="microRegular" color="textSecondary" isCompact maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
                {formatMonthDay(date)}
              </Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  cells: { position: 'absolute', left: DATE_COLUMN_WIDTH },
  row: { justifyContent: 'center' },
  label: { position: 'absolute', width: DATE_COLUMN_WIDTH },
});
