import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreDependencies } from './store-dependencies';

export type TemplateState = Record<string, never>;

export type TemplateStore = StoreApi<TemplateState>;

export async function createTemplateStore(_dependencies: StoreDependencies): Promise<TemplateStore> {
  return createStore<TemplateState>(() => ({}));
}
