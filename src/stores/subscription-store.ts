import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '@/api/api-client';
import { isApiError } from '@/api/api-error';
import { NO_PREMIUM_SETTINGS } from '@/domain/account-settings';
import { isPremiumActive, type Entitlement } from '@/domain/premium';
import type { Settings } from '@/domain/settings';
import { BillingError, type Plan, type Receipt } from '@/platform/billing';
import type { SessionStore } from './session-store';
import type { StoreDependencies } from './store-dependencies';

/** The actions store the entitlement in the settings. They reject with a `BillingError`, which changes nothing. */
export type SubscriptionState = {
  /** The store holds a purchase that the server has yet to confirm, so the app must not offer another. */
  hasUnverifiedPurchase: boolean;
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Entitlement>;
  /** May prompt for the store's credentials. Resolves to the store's answer. */
  restore(): Promise<Entitlement>;
  /**
   * Verifies the purchase again, which also links it to the signed-in account. Without a purchase, uses that account's
   * subscription. Never rejects.
   */
  refresh(): Promise<void>;
  /** Sends a request that needs premium. If the server knows no subscription, links it and sends once more. */
  sendPremiumRequest<Result>(send: () => Promise<Result>): Promise<Result>;
  /** Follows purchases that complete outside the app, and retries unverified ones. Returns the stop function. */
  observePurchases(): () => void;
  openSubscriptionSettings(): Promise<void>;
};

export type SubscriptionStore = StoreApi<SubscriptionState>;

export function createSubscriptionStore(
  { services, settingsStore }: StoreDependencies,
  api: ApiClient,
  sessionStore: SessionStore,
): SubscriptionStore {
  const { updateSettings } = settingsStore.getState();
  const billing = services.createBilling(verifyReceipt);
  let grantCount = 0;

  async function verifyReceipt(receipt: Receipt): Promise<Entitlement> {
    const entitlement = await api.verifyReceipt(receipt);
    if (entitlement.premium) await updateSettings({ premiumReceipt: receipt });
    return entitlement;
  }

  function grantPremium({ expiresAt }: Entitlement): Promise<void> {
    grantCount += 1;
    return updateSettings({ premium: true, premiumExpiresAt: expiresAt, isPremiumFromAccount: false });
  }

  /**
   * A store lists no purchase after a refund, but also while the device uses another store account. Only the server's
   * answer for the receipt that granted premium tells the two apart; without that answer premium runs to its expiry.
   */
  async function recheckStoredReceipt(): Promise<void> {
    const { premiumReceipt } = settingsStore.getState().settings;
    if (premiumReceipt === null) return;
    const initialGrantCount = grantCount;
    const entitlement = await api.verifyReceipt(premiumReceipt).catch(() => null);
    // A purchase that completed during the request is newer than this answer.
    if (entitlement === null || grantCount !== initialGrantCount) return;
    if (entitlement.premium) await grantPremium(entitlement);
    else await updateSettings(NO_PREMIUM_SETTINGS);
  }

  function hasStorePremium(settings: Settings): boolean {
    return !settings.isPremiumFromAccount && isPremiumActive(settings, services.clock.getNow());
  }

  /** Follows a subscription that another device linked to the account, such as one from the other platform's store. */
  async function refreshAccountPremium(): Promise<void> {
    const { settings } = settingsStore.getState();
    if (sessionStore.getState().status !== 'signedIn' || hasStorePremium(settings)) return;
    const { premium, expiresAt } = await api.getEntitlement();
    await updateSettings((current) => {
      // A sign-out or a purchase during the request is newer than this answer.
      if (current.userId !== settings.userId || hasStorePremium(current)) return {};
      if (premium) return { premium, premiumExpiresAt: expiresAt, premiumReceipt: null, isPremiumFromAccount: true };
      return current.isPremiumFromAccount ? NO_PREMIUM_SETTINGS : {};
    });
  }

  async function saveEntitlement<Result extends Entitlement | null>(entitlement: Result): Promise<Result> {
    await (entitlement?.premium ? grantPremium(entitlement) : recheckStoredReceipt());
    store.setState({ hasUnverifiedPurchase: false });
    return entitlement;
  }

  function recordFailure(error: unknown): never {
    if (error instanceof BillingError && error.code === 'unverified') store.setState({ hasUnverifiedPurchase: true });
    throw error;
  }

  const store = createStore<SubscriptionState>((_set, get) => ({
    hasUnverifiedPurchase: false,
    getPlans: billing.getPlans,
    openSubscriptionSettings: billing.openSubscriptionSettings,
    purchase: (planId) => billing.purchase(planId).then(saveEntitlement, recordFailure),
    restore: () => billing.restore().then(saveEntitlement, recordFailure),
    // The next launch or foreground repeats a check that failed.
    async refresh() {
      await billing.refresh().then(saveEntitlement, recordFailure).catch(ignoreError);
      await refreshAccountPremium().catch(ignoreError);
    },
    sendPremiumRequest: (send) =>
      send().catch(async (error: unknown) => {
        if (!isApiError(error, 'premium_required')) throw error;
        await get().refresh();
        return send();
      }),
    observePurchases: () => billing.subscribe((entitlement) => void saveEntitlement(entitlement).catch(ignoreError)),
  }));
  return store;
}

function ignoreError(): void {}
