import { useCallback } from 'react';
import { addDays } from '@/domain/calendar-date';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useStores } from '@/stores/stores-context';

export function useSelectDate(): { selectDate: (date: string) => void; stepDate: (dayCount: number) => void } {
  const { dayStore } = useStores();
  const runAction = useRunAction();
  const selectDate = useCallback(
    (date: string) => runAction(() => dayStore.getState().selectDate(date)),
    [runAction, dayStore],
  );
  const stepDate = useCallback(
    (dayCount: number) => selectDate(addDays(dayStore.getState().selectedDate, dayCount)),
    [selectDate, dayStore],
  );
  return { selectDate, stepDate };
}
