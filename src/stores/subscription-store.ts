import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '@/api/api-client';
import { isApiError } from '@/api/api-error';
import type { Entitlement } from '@/domain/premium';
import { BillingError, type Plan, type Receipt } from '@/platform/billing';
import type { StoreDependencies } from './store-dependencies';

/** The actions store the entitlement in the settings. They reject with a `BillingError`, which changes nothing. */
export type SubscriptionState = {
  /** The store holds a purchase that the server has yet to confirm, so the app must not offer another. */
  hasUnverifiedPurchase: boolean;
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Entitlement>;
  /** May prompt for the store's credentials. Resolves to the store's answer. */
  restore(): Promise<Entitlement>;
  /** Verifies the purchase again, which also links it to the signed-in account. Never rejects. */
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
    return updateSettings({ premium: true, premiumExpiresAt: expiresAt });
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
    else await updateSettings({ premium: false, premiumExpiresAt: null, premiumReceipt: null });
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
    refresh: () => billing.refresh().then(saveEntitlement, recordFailure).then(ignoreResult, ignoreResult),
    sendPremiumRequest: (send) =>
      send().catch(async (error: unknown) => {
        if (!isApiError(error, 'premium_required')) throw error;
        await get().refresh();
        return send();
      }),
    observePurchases: () => billing.subscribe((entitlement) => void saveEntitlement(entitlement).catch(ignoreResult)),
  }));
  return store;
}

function ignoreResult(): void {}
