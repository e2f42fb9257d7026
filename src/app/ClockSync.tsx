import { useEffect } from 'react';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useStores } from '@/stores/stores-context';

/** Feeds clock events to the clock store, and moves Day along when the date it shows stops being today. */
export function ClockSync(): null {
  const { services, clockStore, dayStore } = useStores();
  const runAction = useRunAction();

  useEffect(
    () =>
      clockStore.subscribe(({ today }, { today: previousToday }) => {
        const { selectedDate, selectDate } = dayStore.getState();
        if (today !== previousToday && selectedDate === previousToday) runAction(() => selectDate(today));
      }),
    [clockStore, dayStore, runAction],
  );

  useEffect(() => {
    const { handleClockEvent } = clockStore.getState();
    // The store missed every event while this component was unmounted.
    handleClockEvent('tick');
    return services.clock.subscribe(handleClockEvent);
  }, [services, clockStore]);

  return null;
}
