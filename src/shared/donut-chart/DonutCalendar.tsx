import { useState, type ReactElement } from 'react';
import { listBlocks } from '@/database/blocks';
import { groupBlocksByDate } from '@/domain/block';
import { getMonthRange } from '@/domain/calendar-date';
import type { DateCellProps } from '@/shared/ui/DateCell';
import { MonthCalendar } from '@/shared/ui/MonthCalendar';
import { useDatabaseQuery } from '@/stores/use-database-query';
import { DonutDateCell } from './DonutDateCell';

type DonutCalendarProps = {
  initialMonth: string;
  selectedDates: readonly string[];
  disabledDate?: string;
  dateRole?: DateCellProps['role'];
  onPressDate: (date: string) => void;
};

/** A month calendar in which each date that has blocks is drawn inside its donut. */
export function DonutCalendar({
  initialMonth,
  selectedDates,
  disabledDate,
  dateRole,
  onPressDate,
}: DonutCalendarProps): ReactElement {
  const [month, setMonth] = useState(initialMonth);
  const range = getMonthRange(month);
  const { data: blocksByDate } = useDatabaseQuery({
    key: ['monthBlocks', range],
    tables: ['blocks'],
    read: async (database) => groupBlocksByDate(await listBlocks(database, range)),
  });

  return (
    <MonthCalendar
      month={month}
      onMonthChange={setMonth}
      renderDate={(date) => (
        <DonutDateCell
          date={date}
          role={dateRole}
          blocks={blocksByDate?.[date]}
          isSelected={selectedDates.includes(date)}
          isDisabled={date === disabledDate}
          onPress={onPressDate}
        />
      )}
    />
  );
}
