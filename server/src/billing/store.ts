import type { Platform } from './contract.ts';

export const BUNDLE_ID = 'app.hinowa';
export const PRODUCT_IDS = ['app.hinowa.premium.monthly', 'app.hinowa.premium.yearly'];

/** Per HTTP call to a store. A verification makes at most two in sequence, inside the app's 10-second timeout. */
export const STORE_TIMEOUT_MS = 4000;

export type StoreSubscription = {
  /** Identifies the subscription within its store across renewals. */
  id: string;
  /** The id that this subscription supersedes after a plan change. */
  replacedId?: string;
  /** The end of access, or null when the store grants none. */
  expiresAt: Date | null;
};

/** Both methods reject with the ApiError `invalid_receipt` or `store_unavailable`. */
export type ReceiptVerifier = {
  verifyReceipt(receipt: string): Promise<StoreSubscription>;
  /** Returns the current state of a subscription that `verifyReceipt` returned earlier. */
  refreshSubscription(subscription: StoreSubscription): Promise<StoreSubscription>;
};

/** A platform without store credentials has no verifier. */
export type ReceiptVerifiers = Partial<Record<Platform, ReceiptVerifier>>;

export function grantsAccess({ expiresAt }: Pick<StoreSubscription, 'expiresAt'>): boolean {
  return expiresAt !== null && expiresAt > new Date();
}
