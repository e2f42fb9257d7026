import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreDependencies } from './store-dependencies';

export type ReminderState = Record<string, never>;

export type ReminderStore = StoreApi<ReminderState>;

export async function createReminderStore(_dependencies: StoreDependencies): Promise<ReminderStore> {
  return createStore<ReminderState>(() => ({}));
}
