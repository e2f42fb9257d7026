import type { ReceiptVerifier } from '../src/billing/store.ts';
import { ApiError } from '../src/http/api-error.ts';

const RECEIPT_PATTERN = /^(dev:[!-~]{1,200}):(\d{1,15})$/;

/** Accepts the receipts of the app's fake billing, `dev:<subscriptionId>:<expiresAtEpochMs>`. They never renew. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt(receipt) {
    const [, id, expiresAt] = RECEIPT_PATTERN.exec(receipt) ?? [];
    if (id === undefined) return Promise.reject(new ApiError('invalid_receipt'));
    return Promise.resolve({ id, expiresAt: new Date(Number(expiresAt)) });
  },
  refreshSubscription: (subscription) => Promise.resolve(subscription),
};
