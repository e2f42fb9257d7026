import { memo, type ReactElement } from 'react';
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

type StatusCellProps = {
  date: string;
  status: DayStatus;
  color: string;
  isSelected: boolean;
  onSelect: (date: string) => void;
};

const StatusCell = memo(function StatusCell({ date, status, color, isSelected, onSelect }: StatusCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date)}, ${t(`goals.status.${status}`)}`}
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && { backgroundColor: colors.field, borderColor: colors.divider }]}
    >
      <StatusDisc status={status} color={color} size={33} label={Number(date.slice(8))} />
    </Touchable>
  );
});

type GoalCalendarProps = {
  range: DateRange;
  color: string;
  getStatus: (date: string) => DayStatus;
  selectedDate: string;
  onSelect: (date: string) => void;
};

export function GoalCalendar({ range, color, getStatus, selectedDate, onSelect }: GoalCalendarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.calendar}>
      <WeekdayHeader />
      <View role="radiogroup" style={styles.grid}>
        <View style={{ width: `${getWeekdayIndex(range.from) * CELL_WIDTH_PERCENT}%` }} />
        {listDates(range).map((date) => (
          <StatusCell
            key={date}
            date={date}
            status={getStatus(date)}
            color={color}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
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
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    marginTop: SPACING.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
