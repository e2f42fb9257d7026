import type { ApiClient } from '@/api/api-client';
import type { SessionStore } from './session-store';
import type { StoreDependencies } from './store-dependencies';
import type { SubscriptionStore } from './subscription-store';

/** What the stores that need an account are built from. */
export type OnlineDependencies = StoreDependencies & {
  api: ApiClient;
  sessionStore: SessionStore;
  subscriptionStore: SubscriptionStore;
};
