import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/shared/ui/Sheet';
import { DonutCalendar } from './DonutCalendar';

type MonthPickerSheetProps = { date: string; onSelect: (date: string) => void; onClose: () => void };

export function MonthPickerSheet({ date, onSelect, onClose }: MonthPickerSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectDate(selectedDate: string): void {
    onClose();
    onSelect(selectedDate);
  }

  return (
    <Sheet title={t('day.pickDate')} onClose={onClose}>
      <DonutCalendar initialMonth={date} selectedDates={[date]} onPressDate={selectDate} />
    </Sheet>
  );
}
