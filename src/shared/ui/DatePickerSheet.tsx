import { useState, type ReactElement, type ReactNode } from 'react';
import { useToday } from '@/stores/hooks';
import { DateCell } from './DateCell';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';

type DatePickerSheetProps = {
  title: string;
  value: string | null;
  maxDate?: string;
  footer?: ReactNode;
  onSelect: (date: string) => void;
  onClose: () => void;
};

/** Picks one date and closes. */
export function DatePickerSheet({
  title,
  value,
  maxDate,
  footer,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(value ?? today);

  function selectDate(date: string): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        renderDate={(date) => (
          <DateCell
            date={date}
            isSelected={date === value}
            isDisabled={maxDate !== undefined && date > maxDate}
            onPress={selectDate}
          />
        )}
      />
    </Sheet>
  );
}
