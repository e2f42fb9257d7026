import { type EventSubscription, Linking, Platform } from 'react-native';
import type { Entitlement } from '@/domain/premium';
import { type Billing, BillingError, type BillingErrorCode, type Plan, type VerifyReceipt } from '@/platform/billing';
import type { Spec as StoreModule, StorePurchase } from './specs/NativeHinowaBilling';

const PLAN_PERIODS: Record<string, Plan['period']> = {
  'app.hinowa.premium.yearly': 'yearly',
  'app.hinowa.premium.monthly': 'monthly',
};

const SUBSCRIPTION_SETTINGS_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions?package=app.hinowa',
};

const STORE_ERROR_CODES: readonly BillingErrorCode[] = ['unavailable', 'cancelled', 'pending'];
const RETRY_DELAYS_MILLISECONDS = [5_000, 30_000, 120_000, 600_000];
const NO_ENTITLEMENT: Entitlement = { premium: false, expiresAt: null };

function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

function throwBillingError(error: unknown): never {
  throw new BillingError(STORE_ERROR_CODES.find((code) => hasErrorCode(error, code)) ?? 'failed');
}

/**
 * Store billing. A purchase is finished only after the server has answered for it. Until then the store keeps
 * listing it, also after a relaunch, and it is verified again by `refresh` and by a timer.
 */
export function createStoreBilling(store: StoreModule, verifyReceipt: VerifyReceipt): Billing {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let storeSubscription: EventSubscription | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  /** Returns the newest purchase first. */
  async function getPurchases(): Promise<StorePurchase[]> {
    const purchases = await store.getPurchases().catch(throwBillingError);
    return purchases.filter(({ productId }) => productId in PLAN_PERIODS).sort((a, b) => b.purchasedAt - a.purchasedAt);
  }

  async function verifyPurchase({ id, receipt, isFinished }: StorePurchase): Promise<Entitlement> {
    const entitlement = await verifyReceipt({ platform, receipt }).catch(() => {
      if (!isFinished) scheduleRetry();
      throw new BillingError('unverified');
    });
    // Google refunds a purchase that stays unacknowledged, which is the right outcome for one that granted nothing.
    if (!isFinished && (entitlement.premium || platform === 'ios')) await store.finishPurchase(id).catch(scheduleRetry);
    return entitlement;
  }

  /** Verifies the newest purchase that grants premium, and every unfinished one. */
  async function verifyPurchases(purchases: StorePurchase[]): Promise<Entitlement> {
    let entitlement = NO_ENTITLEMENT;
    for (const purchase of purchases) {
      if (!entitlement.premium) entitlement = await verifyPurchase(purchase);
      // A failure here has scheduled its own retry, and must not withhold the entitlement already confirmed.
      else if (!purchase.isFinished) await verifyPurchase(purchase).catch(() => undefined);
    }
    return entitlement;
  }

  async function reportPurchases(updatedPurchase?: StorePurchase): Promise<void> {
    try {
      const purchases = await getPurchases();
      if (updatedPurchase && !purchases.some(({ id }) => id === updatedPurchase.id)) purchases.push(updatedPurchase);
      if (purchases.length === 0) return;
      const entitlement = await verifyPurchases(purchases);
      listeners.forEach((listener) => listener(entitlement));
    } catch {
      scheduleRetry();
    }
  }

  function scheduleRetry(): void {
    if (retryTimer !== undefined || listeners.size === 0) return;
    const delay = RETRY_DELAYS_MILLISECONDS[Math.min(retryCount++, RETRY_DELAYS_MILLISECONDS.length - 1)];
    retryTimer = setTimeout(async () => {
      retryTimer = undefined;
      await reportPurchases();
      if (retryTimer === undefined) retryCount = 0;
    }, delay);
  }

  return {
    async getPlans() {
      const products = await store.getProducts(Object.keys(PLAN_PERIODS)).catch(throwBillingError);
      const plans = Object.entries(PLAN_PERIODS).flatMap(([id, period]) =>
        products.filter((product) => product.id === id).map((product) => ({ ...product, period })),
      );
      if (plans.length === 0) throw new BillingError('unavailable');
      return plans;
    },

    async purchase(planId) {
      const replacedPurchase = (await getPurchases()).find(({ productId }) => productId !== planId);
      const purchases = await store.purchase(planId, replacedPurchase?.id ?? null).then(
        (purchase) => [purchase],
        (error: unknown) => (hasErrorCode(error, 'alreadyOwned') ? getPurchases() : throwBillingError(error)),
      );
      return verifyPurchases(purchases);
    },

    async restore() {
      await store.synchronizePurchases().catch(throwBillingError);
      return verifyPurchases(await getPurchases());
    },

    async refresh() {
      const purchases = await getPurchases();
      return purchases.length === 0 ? null : verifyPurchases(purchases);
    },

    subscribe(listener) {
      listeners.add(listener);
      storeSubscription ??= store.onPurchaseUpdated(reportPurchases);
      store.observePurchases();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        storeSubscription?.remove();
        storeSubscription = undefined;
        clearTimeout(retryTimer);
        retryTimer = undefined;
      };
    },

    async openSubscriptionSettings() {
      await Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[platform]).catch(throwBillingError);
    },
  };
}
