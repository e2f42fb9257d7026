import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreDependencies } from './store-dependencies';

export type DayStartState = Record<string, never>;

export type DayStartStore = StoreApi<DayStartState>;

export async function createDayStartStore(_dependencies: StoreDependencies): Promise<DayStartStore> {
  return createStore<DayStartState>(() => ({}));
}
