import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listBlocks } from '@/database/blocks';
import { groupBlocksByDate } from '@/domain/block';
import { getMonthRange } from '@/domain/calendar-date';
import { DonutDateCell } from '@/shared/donut-chart/DonutDateCell';
import { MonthCalendar } from '@/shared/ui/MonthCalendar';
import { Sheet } from '@/shared/ui/Sheet';
import { useDatabaseQuery } from '@/stores/use-database-query';

type MonthPickerSheetProps = { date: string; onSelect: (date: string) => void; onClose: () => void };

export function MonthPickerSheet({ date: selectedDate, onSelect, onClose }: MonthPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(selectedDate);
  const range = getMonthRange(month);
  const { data: blocksByDate } = useDatabaseQuery({
    key: ['monthBlocks', range],
    tables: ['blocks'],
    read: async (database) => groupBlocksByDate(await listBlocks(database, range)),
  });

  function selectDate(date: string): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title={t('day.pickDate')} onClose={onClose}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        renderDate={(date) => (
          <DonutDateCell
            date={date}
            blocks={blocksByDate?.[date]}
            isSelected={date === selectedDate}
            onPress={selectDate}
          />
        )}
      />
    </Sheet>
  );
}
