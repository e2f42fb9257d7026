import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/api-error.ts';
import { DAY_MS } from '../time.ts';
import { verifyAppleSignature } from './apple-signature.ts';
import { BUNDLE_ID, PRODUCT_IDS, STORE_TIMEOUT_MS, type ReceiptVerifier, type StoreSubscription } from './store.ts';

const API_ORIGINS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;

const referenceSchema = z.object({
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string().regex(/^\d+$/),
});

type SubscriptionReference = z.infer<typeof referenceSchema>;

const transactionSchema = referenceSchema.extend({
  bundleId: z.literal(BUNDLE_ID),
  productId: z.enum(PRODUCT_IDS),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});

const renewalSchema = z.object({ gracePeriodExpiresDate: z.number().optional() });

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

type SubscriptionStatus = z.infer<typeof statusSchema>;

const statusResponseSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(statusSchema) })) });

/** OriginalTransactionIdNotFound and TransactionIdNotFound. Other 404s are retryable or configuration faults. */
const notFoundResponseSchema = z.object({ errorCode: z.literal([4040005, 4040010]) });

export type AppStoreOptions = {
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootFingerprint: string;
  fetch: typeof fetch;
};

/** Verifies StoreKit 2 transactions, and reads their current state from the App Store Server API. */
export class AppStoreVerifier implements ReceiptVerifier {
  constructor(private readonly options: AppStoreOptions) {}

  async verifyReceipt(receipt: string): Promise<StoreSubscription> {
    const transaction = await this.decodePayload(transactionSchema, receipt).catch((cause: unknown) => {
      throw new ApiError('invalid_receipt', { cause });
    });
    return this.loadSubscription(transaction);
  }

  refreshSubscription({ id }: StoreSubscription): Promise<StoreSubscription> {
    const [environment, originalTransactionId] = id.split(':');
    return this.loadSubscription(referenceSchema.parse({ environment, originalTransactionId }));
  }

  private async loadSubscription(reference: SubscriptionReference): Promise<StoreSubscription> {
    try {
      const expiresAt = await this.getExpiry(await this.fetchStatus(reference));
      return { id: `${reference.environment}:${reference.originalTransactionId}`, expiresAt };
    } catch (cause) {
      throw cause instanceof ApiError ? cause : new ApiError('store_unavailable', { cause });
    }
  }

  /** The signed `environment` selects the API, so App Review's sandbox purchases never reach the production host. */
  private async fetchStatus({ environment, originalTransactionId }: SubscriptionReference) {
    const url = `${API_ORIGINS[environment]}/inApps/v1/subscriptions/${originalTransactionId}`;
    const response = await this.options.fetch(url, {
      headers: { Authorization: `Bearer ${await this.signApiToken()}` },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    const body = await response.text();
    if (response.status === 404 && z.validate(notFoundResponseSchema, JSON.parse(body))) {
      throw new ApiError('invalid_receipt');
    }
    if (!response.ok) {
      throw new ApiError('store_unavailable', { message: `The App Store responded with status ${response.status}.` });
    }
    const status = statusResponseSchema
      .parse(JSON.parse(body))
      .data.flatMap((group) => group.lastTransactions)
      .find((candidate) => candidate.originalTransactionId === originalTransactionId);
    if (!status) throw new ApiError('store_unavailable', { message: 'The App Store omitted the subscription.' });
    return status;
  }

  private async getExpiry({ status, signedTransactionInfo, signedRenewalInfo }: SubscriptionStatus) {
    const transaction = await this.decodePayload(transactionSchema, signedTransactionInfo);
    if (transaction.revocationDate !== undefined) return null;
    if (status === STATUS_ACTIVE) return new Date(transaction.expiresDate);
    if (status !== STATUS_GRACE_PERIOD) return null;
    const { gracePeriodExpiresDate } = await this.decodePayload(renewalSchema, signedRenewalInfo);
    return new Date(gracePeriodExpiresDate ?? Date.now() + DAY_MS);
  }

  private async decodePayload<Payload>(schema: z.ZodType<Payload>, jws: string): Promise<Payload> {
    return schema.parse(await verifyAppleSignature(jws, this.options.rootFingerprint));
  }

  private signApiToken(): Promise<string> {
    return new SignJWT({ bid: BUNDLE_ID })
      .setProtectedHeader({ alg: 'ES256', kid: this.options.keyId, typ: 'JWT' })
      .setIssuer(this.options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(this.options.privateKey);
  }
}
