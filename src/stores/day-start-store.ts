import { createStore, type StoreApi } from 'zustand/vanilla';
import { DAY_START_TABLES, writeDayStartHour } from '@/database/day-start';
import { DEFAULT_DAY_START_HOUR } from '@/domain/day-start';
import { createId } from './create-id';
import { assertFeatureAccess, type StoreDependencies } from './store-dependencies';

export type DayStartState = {
  /** Any `hour` but the default needs premium. Ends a pending Undo, whose blocks refer to the old day start. */
  changeDayStart(hour: number): Promise<void>;
};

export type DayStartStore = StoreApi<DayStartState>;

export async function createDayStartStore(dependencies: StoreDependencies): Promise<DayStartStore> {
  const { databaseStore, toastStore } = dependencies;

  return createStore<DayStartState>(() => ({
    async changeDayStart(hour) {
      if (hour !== DEFAULT_DAY_START_HOUR) assertFeatureAccess('dayStart', dependencies);
      toastStore.getState().dismissToast();
      await databaseStore
        .getState()
        .write(DAY_START_TABLES, (transaction) => writeDayStartHour(transaction, hour, createId));
    },
  }));
}
