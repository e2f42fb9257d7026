import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreDependencies } from './store-dependencies';

export type OnboardingState = Record<string, never>;

export type OnboardingStore = StoreApi<OnboardingState>;

export async function createOnboardingStore(_dependencies: StoreDependencies): Promise<OnboardingStore> {
  return createStore<OnboardingState>(() => ({}));
}
