import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreDependencies } from './store-dependencies';

export type MemoState = Record<string, never>;

export type MemoStore = StoreApi<MemoState>;

export async function createMemoStore(_dependencies: StoreDependencies): Promise<MemoStore> {
  return createStore<MemoState>(() => ({}));
}
