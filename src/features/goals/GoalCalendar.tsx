import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK, getWeekdayIndex, listDates, type DateRange } from '@/domain/calendar-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { WeekdayHeader } from '@/shared/ui/WeekdayHeader';
import { StatusDisc, type DayStatus } from './StatusDisc';

const LEGEND_STATUSES = ['met', 'missed', 'pending'] as const;
/** Just under a seventh, so that rounding never wraps the last cell of a row. */
const CELL_WIDTH_PERCENT = 99.99 / DAYS_PER_WEEK;

type GoalCalendarProps = {
  range: DateRange;
  color: string;
  getStatus: (date: string) => DayStatus;
  selectedDate: string;
  onSelect: (date: string) => void;
};

export function GoalCalendar({ range, color, getStatus, selectedDate, onSelect }: GoalCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();

  return (
    <View style={styles.calendar}>
      <WeekdayHeader />
      <View role="radiogroup" style={styles.grid}>
        <View style={{ width: `${getWeekdayIndex(range.from) * CELL_WIDTH_PERCENT}%` }} />
        {listDates(range).map((date) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === selectedDate}
            aria-label={`${formatDate(date)}, ${t(`goals.status.${getStatus(date)}`)}`}
            onPress={() => onSelect(date)}
            style={[
              styles.cell,
              date === selectedDate && { backgroundColor: colors.field, borderColor: colors.divider },
            ]}
          >
            <StatusDisc status={getStatus(date)} color={color} size={33} label={Number(date.slice(8))} />
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {LEGEND_STATUSES.map((status) => (
          <View key={status} style={styles.legendItem}>
            <StatusDisc status={status} color={color} size={12} />
            <Text variant="microRegular" color="textSecondary">
              {t(`goals.status.${status}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACING.xs, marginHorizontal: -SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: `${CELL_WIDTH_PERCENT}%`,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
