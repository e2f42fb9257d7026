import PreviousYearIcon from '@material-symbols/svg-400/rounded/keyboard_double_arrow_left.svg';
import NextYearIcon from '@material-symbols/svg-400/rounded/keyboard_double_arrow_right.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addMonths, getMonthRange, isDateInRange, MONTHS_PER_YEAR, type DateRange } from '@/domain/calendar-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { DateCell } from '@/shared/ui/DateCell';
import { IconButton } from '@/shared/ui/IconButton';
import { MonthCalendar } from '@/shared/ui/MonthCalendar';
import { PeriodStepper } from '@/shared/ui/PeriodStepper';
import { useToday } from '@/stores/hooks';

type RangeCalendarProps = {
  range: DateRange;
  /** Any date in the visible month. */
  month: string;
  onMonthChange: (month: string) => void;
  onSelectDate: (date: string) => void;
};

/** A calendar up to today that steps by month and by year. */
export function RangeCalendar({ range, month, onMonthChange, onSelectDate }: RangeCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const today = useToday();
  const canStepForward = getMonthRange(month).to < today;

  function stepMonth(monthCount: number): void {
    const nextMonth = addMonths(month, monthCount);
    onMonthChange(nextMonth < today ? nextMonth : today);
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon={PreviousYearIcon}
          label={t('analytics.customRange.previousYear')}
          onPress={() => stepMonth(-MONTHS_PER_YEAR)}
        />
        <View style={styles.monthStepper}>
          <PeriodStepper
            label={formatMonth(month)}
            previousLabel={t('common.previousMonth')}
            nextLabel={t('common.nextMonth')}
            canStepForward={canStepForward}
            onStep={stepMonth}
          />
        </View>
        <IconButton
          icon={NextYearIcon}
          label={t('analytics.customRange.nextYear')}
          isDisabled={!canStepForward}
          onPress={() => stepMonth(MONTHS_PER_YEAR)}
        />
      </View>
      <View style={styles.calendar}>
        <MonthCalendar
          month={month}
          renderDate={(date) => (
            <DateCell
              date={date}
              isSelected={date === range.from || date === range.to}
              isHighlighted={isDateInRange(date, range)}
              isDisabled={date > today}
              onPress={onSelectDate}
            />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  monthStepper: { flex: 1 },
  // The height of a six-week month, which keeps the arrows under the thumb while stepping.
  calendar: { minHeight: 292 },
});
