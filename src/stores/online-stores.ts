import type { Billing } from '@/platform/billing';
import type { StoreDependencies } from './store-dependencies';

/** The stores and clients that talk to the server or the app store. */
export type OnlineStores = { billing: Billing };

export async function createOnlineStores({ services }: StoreDependencies): Promise<OnlineStores> {
  return { billing: services.createBilling(() => Promise.reject(new Error('verifyReceipt is not connected'))) };
}
