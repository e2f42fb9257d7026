import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import uuid from 'react-native-uuid';
import type { Entitlement } from '@/domain/premium';
import { BillingError, type Billing, type BillingErrorCode, type Plan, type VerifyReceipt } from '@/platform/billing';
import type { Clock } from '@/platform/clock';
import type { TextStorage } from './text-storage';

export type PurchaseResult = 'success' | BillingErrorCode;

export type FakeAppStore = {
  createBilling(verifyReceipt: VerifyReceipt): Billing;
  /** Sets the result of later purchases. `unavailable` also fails `getPlans`, `restore` and `refresh`. */
  setPurchaseResult(result: PurchaseResult): void;
  /** Leaves every later `getPlans` unresolved. */
  suspendPlans(): void;
  /** Gives the store account a subscription without telling the app, as a purchase on another device does. */
  addSubscription(planId?: string): Promise<Entitlement>;
  /** Approves a `pending` purchase and reports it to the subscribers of `Billing`. */
  completePendingPurchase(): Promise<void>;
};

type Subscription = { id: string; expiresAt: number };

const MONTHLY_PLAN: Plan = { id: 'monthly', period: 'monthly', price: 2.99, displayPrice: '$2.99' };
const YEARLY_PLAN: Plan = { id: 'yearly', period: 'yearly', price: 23.99, displayPrice: '$23.99' };

export function createFakeAppStore(clock: Clock, subscriptionStorage: TextStorage): FakeAppStore {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let purchaseResult: PurchaseResult = 'success';
  let arePlansSuspended = false;
  let completePendingPurchase = async (): Promise<void> => {};

  function getEntitlement({ expiresAt }: Subscription): Entitlement {
    return { premium: clock.getNow().getTime() < expiresAt, expiresAt };
  }

  async function createSubscription(planId: string): Promise<Subscription> {
    // The dev server compares the expiry with the real time, which can be later than `clock`.
    const startsAt = max([clock.getNow(), new Date()]);
    const subscription = {
      id: uuid.v4(),
      expiresAt: addMonths(startsAt, planId === YEARLY_PLAN.id ? 12 : 1).getTime(),
    };
    await subscriptionStorage.write(JSON.stringify(subscription));
    return subscription;
  }

  function assertAvailable(): void {
    if (purchaseResult === 'unavailable') throw new BillingError('unavailable');
  }

  function createBilling(verifyReceipt: VerifyReceipt): Billing {
    /** Grants the entitlement itself when no server answers, so that purchases work without one. */
    async function verifySubscription(subscription: Subscription): Promise<Entitlement> {
      if (purchaseResult === 'unverified') throw new BillingError('unverified');
      const receipt = `dev:${subscription.id}:${subscription.expiresAt}`;
      return verifyReceipt({ platform: 'ios', receipt }).catch(() => getEntitlement(subscription));
    }

    async function refresh(): Promise<Entitlement | null> {
      assertAvailable();
      const json = await subscriptionStorage.read();
      return json === null ? null : verifySubscription(JSON.parse(json));
    }

    return {
      async getPlans() {
        if (arePlansSuspended) await new Promise(() => {});
        assertAvailable();
        return [MONTHLY_PLAN, YEARLY_PLAN];
      },
      async purchase(planId) {
        if (purchaseResult === 'pending') {
          completePendingPurchase = async () => {
            const entitlement = await verifySubscription(await createSubscription(planId));
            for (const listener of listeners) listener(entitlement);
          };
        }
        if (purchaseResult !== 'success' && purchaseResult !== 'unverified') throw new BillingError(purchaseResult);
        return verifySubscription(await createSubscription(planId));
      },
      restore: async () => (await refresh()) ?? { premium: false, expiresAt: null },
      refresh,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      async openSubscriptionSettings() {},
    };
  }

  return {
    createBilling,
    setPurchaseResult(result) {
      purchaseResult = result;
    },
    suspendPlans() {
      arePlansSuspended = true;
    },
    addSubscription: async (planId = YEARLY_PLAN.id) => getEntitlement(await createSubscription(planId)),
    completePendingPurchase: () => completePendingPurchase(),
  };
}
