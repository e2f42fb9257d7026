import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { ApiError } from '../http/api-error.ts';
import { BUNDLE_ID, PRODUCT_IDS, STORE_TIMEOUT_MS, type ReceiptVerifier, type StoreSubscription } from './store.ts';

const PURCHASES_URL = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${BUNDLE_ID}/purchases`;

/** A cancelled subscription keeps access until its expiry. A revoked one is reported as expired. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** A token is one URL path segment, so it cannot start with a dot. The length fits a PostgreSQL index entry. */
const PURCHASE_TOKEN_PATTERN = /^(?!\.)[!-~]{1,2000}$/;

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).optional() })),
});

function convertPurchase(token: string, purchase: z.infer<typeof purchaseSchema>): StoreSubscription {
  const lineItems = purchase.lineItems.filter(({ productId }) => PRODUCT_IDS.includes(productId));
  if (lineItems.length === 0) throw new ApiError('invalid_receipt');

  // A plan change that is still pending, or was never paid, replaces nothing.
  if (!STATES_WITH_ACCESS.includes(purchase.subscriptionState)) return { id: token, expiresAt: null };

  const expiryTimes = lineItems.map(({ expiryTime }) => (expiryTime ? Date.parse(expiryTime) : 0));
  return { id: token, replacedId: purchase.linkedPurchaseToken, expiresAt: new Date(Math.max(...expiryTimes)) };
}

export type GooglePlayOptions = { clientEmail: string; privateKey: string; fetch: typeof fetch };

/** Reads the state of a purchase token from the Google Play Developer API. */
export class GooglePlayVerifier implements ReceiptVerifier {
  private readonly credentials: JWT;

  constructor(private readonly options: GooglePlayOptions) {
    this.credentials = new JWT({
      email: options.clientEmail,
      key: options.privateKey,
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
      transporterOptions: { fetchImplementation: options.fetch, timeout: STORE_TIMEOUT_MS, retryConfig: { retry: 0 } },
    });
  }

  async verifyReceipt(token: string): Promise<StoreSubscription> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) throw new ApiError('invalid_receipt');
    try {
      return await this.fetchSubscription(token);
    } catch (cause) {
      throw cause instanceof ApiError ? cause : new ApiError('store_unavailable', { cause });
    }
  }

  refreshSubscription({ id }: StoreSubscription): Promise<StoreSubscription> {
    return this.verifyReceipt(id);
  }

  private async fetchSubscription(token: string): Promise<StoreSubscription> {
    const response = await this.options.fetch(`${PURCHASES_URL}/subscriptionsv2/tokens/${encodeURIComponent(token)}`, {
      headers: await this.credentials.getRequestHeaders(),
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    const body = await response.text();
    // Google answers 410 from 60 days after the subscription expired.
    if (response.status === 410) return { id: token, expiresAt: null };
    if (response.status === 400 || response.status === 404) throw new ApiError('invalid_receipt');
    if (!response.ok) {
      throw new ApiError('store_unavailable', { message: `Google Play responded with status ${response.status}.` });
    }
    return convertPurchase(token, purchaseSchema.parse(JSON.parse(body)));
  }
}
