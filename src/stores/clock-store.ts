import { createStore, type StoreApi } from 'zustand/vanilla';
import { readPlannerState } from '@/database/planner-state';
import { getLogicalTime } from '@/domain/logical-day';
import type { Clock, ClockEvent } from '@/platform/clock';
import type { DatabaseStore } from './database-store';

export type ClockState = {
  /** The instant of the latest clock event. For a timestamp, read `Clock.getNow` instead. */
  now: Date;
  dayStartHour: number;
  /** The current logical date. */
  today: string;
  /** The current minute since the day start. */
  minute: number;
  /** Grows each time the app comes to the foreground or the system time or time zone changes. */
  resyncCount: number;
  handleClockEvent(event: ClockEvent): void;
};

export type ClockStore = StoreApi<ClockState>;

export async function createClockStore(clock: Clock, databaseStore: DatabaseStore): Promise<ClockStore> {
  const { database, watchTables } = databaseStore.getState();

  function readTime(dayStartHour: number): Pick<ClockState, 'now' | 'dayStartHour' | 'today' | 'minute'> {
    const now = clock.getNow();
    const { date, minute } = getLogicalTime(now, dayStartHour);
    return { now, dayStartHour, today: date, minute };
  }

  const store = createStore<ClockState>((set) => ({
    ...readTime(0),
    resyncCount: 0,
    handleClockEvent(event) {
      set(({ dayStartHour, resyncCount }) => ({
        ...readTime(dayStartHour),
        resyncCount: event === 'resync' ? resyncCount + 1 : resyncCount,
      }));
    },
  }));

  await watchTables(['plannerState'], async () => {
    store.setState(readTime((await readPlannerState(database)).dayStartHour));
  });
  return store;
}
