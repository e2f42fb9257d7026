import { createApiClient } from '@/api/api-client';
import { createAccountStore, type AccountStore } from './account-store';
import { createAiStore, type AiStore } from './ai-store';
import { createBackupStore, type BackupStore } from './backup-store';
import { applyStagedSettings } from './local-snapshot';
import { createSessionStore, type SessionStore } from './session-store';
import type { StoreDependencies } from './store-dependencies';
import { createSubscriptionStore, type SubscriptionStore } from './subscription-store';

/** The stores that talk to the server or the app store. */
export type OnlineStores = {
  sessionStore: SessionStore;
  subscriptionStore: SubscriptionStore;
  accountStore: AccountStore;
  backupStore: BackupStore;
  aiStore: AiStore;
};

/** Also completes a restore that was interrupted after its transaction. */
export async function createOnlineStores(dependencies: StoreDependencies): Promise<OnlineStores> {
  const [sessionStore] = await Promise.all([createSessionStore(dependencies), applyStagedSettings(dependencies)]);
  const api = createApiClient({
    baseUrl: dependencies.services.apiBaseUrl,
    getToken: () => sessionStore.getState().token,
    onUnauthorized: sessionStore.getState().expireSession,
  });
  const subscriptionStore = createSubscriptionStore(dependencies, api, sessionStore);
  const onlineDependencies = { ...dependencies, api, sessionStore, subscriptionStore };

  return {
    sessionStore,
    subscriptionStore,
    accountStore: createAccountStore(onlineDependencies),
    backupStore: createBackupStore(onlineDependencies),
    aiStore: createAiStore(onlineDependencies),
  };
}
