import { useState, type ReactElement } from 'react';
import { listBlocks } from '@/database/blocks';
import { groupBlocksByDate } from '@/domain/block';
import { getMonthRange } from '@/domain/calendar-date';
import { DonutDateCell } from '@/shared/donut-chart/DonutDateCell';
import { MonthCalendar } from '@/shared/ui/MonthCalendar';
import { useDatabaseQuery } from '@/stores/use-database-query';

type TargetCalendarProps = {
  initialMonth: string;
  selectedDates: readonly string[];
  disabledDate?: string;
  onToggle: (date: string) => void;
};

/** A planned date shows its donut, so that the user sees where a copy would meet other blocks. */
export function TargetCalendar({
  initialMonth,
  selectedDates,
  disabledDate,
  onToggle,
}: TargetCalendarProps): ReactElement {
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
          blocks={blocksByDate?.[date]}
          isSelected={selectedDates.includes(date)}
          isDisabled={date === disabledDate}
          onPress={onToggle}
        />
      )}
    />
  );
}
