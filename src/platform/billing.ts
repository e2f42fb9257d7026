import type { Entitlement } from '@/domain/premium';

export type Plan = {
  id: string;
  period: 'monthly' | 'yearly';
  /** The price in major currency units, for comparing plans. */
  price: number;
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
};

export type BillingErrorCode =
  /** The store cannot be reached, or this device cannot make purchases. */
  | 'unavailable'
  | 'cancelled'
  /** The purchase awaits approval or payment; `subscribe` reports its completion. */
  | 'pending'
  /** The store took the payment but the server has not confirmed it; `refresh` verifies it again. */
  | 'unverified'
  | 'failed';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing operation failed with code "${code}"`);
  }
}

export type Receipt = { platform: 'ios' | 'android'; receipt: string };

/** Asks the server what `receipt` entitles its holder to. Rejects when the server or the store cannot answer. */
export type VerifyReceipt = (receipt: Receipt) => Promise<Entitlement>;

/** Every promise rejects with a `BillingError`. */
export type Billing = {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Entitlement>;
  /** Synchronises with the store, which may prompt for credentials, then verifies the current purchase. */
  restore(): Promise<Entitlement>;
  /** Verifies the current purchase without a prompt. Resolves to null when the store reports none. */
  refresh(): Promise<Entitlement | null>;
  /** Reports purchases and renewals that complete outside `purchase`. Returns the unsubscribe function. */
  subscribe(listener: (entitlement: Entitlement) => void): () => void;
  openSubscriptionSettings(): Promise<void>;
};
