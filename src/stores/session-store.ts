import { createStore, type StoreApi } from 'zustand/vanilla';
import { NO_PREMIUM_SETTINGS } from '@/domain/account-settings';
import { createBackupLink } from '@/domain/backup';
import type { StoreDependencies } from './store-dependencies';

/** `expired` keeps the user id and the email address, but has no usable token. */
export type SessionStatus = 'signedOut' | 'signedIn' | 'expired';

export type SessionState = {
  status: SessionStatus;
  token: string | null;
  startSession(session: { token: string; userId: string; email: string }): Promise<void>;
  /** Ignores a `token` that a later sign-in has replaced. */
  expireSession(token: string): Promise<void>;
  endSession(): Promise<void>;
};

export type SessionStore = StoreApi<SessionState>;

export async function createSessionStore({ services, settingsStore }: StoreDependencies): Promise<SessionStore> {
  const { tokenStorage } = services;
  const { settings, updateSettings } = settingsStore.getState();
  // The iOS keychain outlives an uninstall, so a token counts only beside a user id. An unreadable keychain must not
  // stop the planner from starting.
  const storedToken = settings.userId === null ? null : await tokenStorage.read().catch(() => null);
  const statusWithoutToken = settings.userId === null ? 'signedOut' : 'expired';

  return createStore<SessionState>((set, get) => ({
    status: storedToken === null ? statusWithoutToken : 'signedIn',
    token: storedToken,

    async startSession({ token, userId, email }) {
      // In this order, an interruption never leaves one account's token beside another account's id.
      await get().endSession();
      await tokenStorage.write(token);
      await updateSettings(({ backupLink }) => ({ userId, email, backupLink: backupLink ?? createBackupLink(userId) }));
      set({ status: 'signedIn', token });
    },

    async expireSession(token) {
      if (token !== get().token) return;
      set({ status: 'expired', token: null });
      await tokenStorage.clear();
    },

    async endSession() {
      await updateSettings(({ isPremiumFromAccount }) => ({
        userId: null,
        email: null,
        ...(isPremiumFromAccount && NO_PREMIUM_SETTINGS),
      }));
      set({ status: 'signedOut', token: null });
      await tokenStorage.clear();
    },
  }));
}
