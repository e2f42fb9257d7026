import { createStore, type StoreApi } from 'zustand/vanilla';
import { STARTER_TABLES, writeStarterData } from '@/database/starter-data';
import type { Language } from '@/domain/language';
import type { StoreDependencies } from './store-dependencies';

export type OnboardingState = {
  /** Creates the starter data, then writes `installedAt`. Safe to repeat after a failure between the two. */
  completeOnboarding(language: Language, options?: { requestsRestore: boolean }): Promise<void>;
  /** Whether the onboarding ended with a request to restore a backup. True only on the first call after it. */
  takeRestoreRequest(): boolean;
};

export type OnboardingStore = StoreApi<OnboardingState>;

export async function createOnboardingStore({
  services,
  databaseStore,
  settingsStore,
}: StoreDependencies): Promise<OnboardingStore> {
  let hasRestoreRequest = false;

  return createStore<OnboardingState>(() => ({
    async completeOnboarding(language, { requestsRestore } = { requestsRestore: false }) {
      hasRestoreRequest = requestsRestore;
      const now = services.clock.getNow();
      await databaseStore
        .getState()
        .write(STARTER_TABLES, (transaction) => writeStarterData(transaction, language, now));
      await settingsStore
        .getState()
        .updateSettings(({ installedAt }) => ({ installedAt: installedAt ?? now.getTime() }));
    },

    takeRestoreRequest() {
      const isRequested = hasRestoreRequest;
      hasRestoreRequest = false;
      return isRequested;
    },
  }));
}
