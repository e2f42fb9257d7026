import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listJournalDates, MEMO_TABLES } from '@/database/memos';
import { getMonthRange } from '@/domain/calendar-date';
import { MarkedCalendar } from '@/shared/ui/MarkedCalendar';
import { Sheet } from '@/shared/ui/Sheet';
import { useToday } from '@/stores/hooks';
import { useDatabaseQuery } from '@/stores/use-database-query';

/** Marks the dates that have a journal entry. Tapping any date opens its entry. */
export function JournalCalendarSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [month, setMonth] = useState(useToday());
  const range = getMonthRange(month);
  const { data: journalDates = [] } = useDatabaseQuery({
    key: ['journalDates', range],
    tables: MEMO_TABLES,
    read: (database) => listJournalDates(database, range),
  });

  function openEntry(date: string): void {
    onClose();
    navigation.navigate('MemoEditor', { date });
  }

  return (
    <Sheet title={t('memo.journal')} onClose={onClose}>
      <MarkedCalendar
        month={month}
        isMarked={(date) => journalDates.includes(date)}
        markDescription={t('memo.hasEntry')}
        onMonthChange={setMonth}
        onPressDate={openEntry}
      />
    </Sheet>
  );
}
