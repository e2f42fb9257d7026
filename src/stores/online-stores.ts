import { createApiClient } from '@/api/api-client';
import { createSessionStore, type SessionStore } from './session-store';
import type { StoreDependencies } from './store-dependencies';
import { createSubscriptionStore, type SubscriptionStore } from './subscription-store';

/** The stores that talk to the server or the app store. */
export type OnlineStores = { sessionStore: SessionStore; subscriptionStore: SubscriptionStore };

export async function createOnlineStores(dependencies: StoreDependencies): Promise<OnlineStores> {
  const sessionStore = await createSessionStore(dependencies);
  const api = createApiClient({
    baseUrl: dependencies.services.apiBaseUrl,
    getToken: () => sessionStore.getState().token,
    onUnauthorized: sessionStore.getState().expireSession,
  });
  return { sessionStore, subscriptionStore: createSubscriptionStore(dependencies, api) };
}
