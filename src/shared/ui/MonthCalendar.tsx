import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { addMonths, getMonthRange } from '@/domain/calendar-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/tokens';
import { PeriodStepper } from './PeriodStepper';
import { WeekdayHeader } from './WeekdayHeader';

type RenderDate = (date: string) => ReactNode;

type MonthCalendarProps = {
  /** Any date in the visible month. */
  month: string;
  /** Receives the first date of the new month. Without it the calendar has no month header. */
  onMonthChange?: (month: string) => void;
  /** Usually returns a `DateCell`. */
  renderDate: RenderDate;
};

// The library memoises each day on its own props, so the renderer reaches the days through a context.
const RenderDateContext = createContext<RenderDate>(() => null);

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const MAX_WEEK_COUNT = 6;

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const renderDate = useContext(RenderDateContext);
  return date && renderDate(date.dateString);
}

function EmptyHeader(): null {
  return null;
}

export function MonthCalendar({ month, onMonthChange, renderDate }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const firstDate = getMonthRange(month).from;

  return (
    <View style={styles.container}>
      {onMonthChange && (
        <PeriodStepper
          label={formatMonth(firstDate)}
          previousLabel={t('common.previousMonth')}
          nextLabel={t('common.nextMonth')}
          onStep={(direction) => onMonthChange(addMonths(firstDate, direction))}
        />
      )}
      <WeekdayHeader />
      <RenderDateContext value={renderDate}>
        <Calendar
          key={firstDate}
          current={firstDate}
          firstDay={1}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={[styles.calendar, onMonthChange && styles.fixedHeight]}
        />
      </RenderDateContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the parent's padding, so that seven dates keep their touch size on a 320-point screen.
  container: { marginHorizontal: -SPACING.md },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  // A constant height keeps the arrows under the thumb while stepping through months.
  fixedHeight: { minHeight: MAX_WEEK_COUNT * MIN_TOUCH_SIZE },
});
