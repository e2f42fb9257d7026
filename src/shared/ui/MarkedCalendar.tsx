import type { ReactElement } from 'react';
import { DateCell } from './DateCell';
import { MonthCalendar } from './MonthCalendar';

type MarkedCalendarProps = {
  month: string;
  isMarked: (date: string) => boolean;
  /** Announced after a marked date. */
  markDescription: string;
  onMonthChange: (month: string) => void;
  onPressDate: (date: string) => void;
};

/** A month calendar that highlights some dates, and in which every date is a button. */
export function MarkedCalendar({
  month,
  isMarked,
  markDescription,
  onMonthChange,
  onPressDate,
}: MarkedCalendarProps): ReactElement {
  return (
    <MonthCalendar
      month={month}
      onMonthChange={onMonthChange}
      renderDate={(date) => (
        <DateCell
          date={date}
          role="button"
          isHighlighted={isMarked(date)}
          description={isMarked(date) ? markDescription : undefined}
          onPress={onPressDate}
        />
      )}
    />
  );
}
