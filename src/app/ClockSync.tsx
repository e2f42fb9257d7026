import { useEffect } from 'react';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useStores } from '@/stores/stores-context';

/** Feeds clock events to the clock store, and moves Day along when the date it shows stops being today. */
export function ClockSync(): null {
  const { services, clockStore, dayStore } = useStores();
  const runAction = useRunAction();

  useEffect(() => services.clock.subscribe(clockStore.getState().handleClockEvent), [services, clockStore]);

  useEffect(
    () =>
      clockStore.subscribe(({ today }, { today: previousToday }) => {
        const { selectedDate, selectDate } = dayStore.getState();
        if (today !== previousToday && selectedDate === previousToday) runAction(() => selectDate(today));
      }),
    [clockStore, dayStore, runAction],
  );

  return null;
}
