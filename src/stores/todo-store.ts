import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreDependencies } from './store-dependencies';

export type TodoState = Record<string, never>;

export type TodoStore = StoreApi<TodoState>;

export async function createTodoStore(_dependencies: StoreDependencies): Promise<TodoStore> {
  return createStore<TodoState>(() => ({}));
}
