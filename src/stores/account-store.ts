import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '@/domain/language';
import type { OnlineDependencies } from './online-dependencies';

/** None of these actions changes the planner's data on this device. */
export type AccountState = {
  requestCode(email: string, language: Language): Promise<unknown>;
  signIn(email: string, code: string): Promise<void>;
  /** Succeeds offline too. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
};

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore({ api, sessionStore, subscriptionStore }: OnlineDependencies): AccountStore {
  const { startSession, endSession } = sessionStore.getState();

  return createStore<AccountState>(() => ({
    requestCode: api.requestCode,

    async signIn(email, code) {
      await startSession({ ...(await api.verifyCode({ email, code })), email });
      void subscriptionStore.getState().refresh();
    },

    async signOut() {
      // A token that the server did not revoke is no longer stored anywhere, and expires unused.
      api.signOut().catch(() => undefined);
      await endSession();
    },

    async deleteAccount() {
      await api.deleteAccount();
      await endSession();
    },
  }));
}
