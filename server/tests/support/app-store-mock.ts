import { generateKeyPairSync } from 'node:crypto';
import express from 'express';
import { jwtVerify } from 'jose';
import { AppStoreVerifier } from '../../src/billing/app-store.ts';
import { DAY_MS } from '../../src/time.ts';
import { createAppleSigner } from './apple-signer.ts';
import { createRedirectedFetch, startHttpMock } from './http-mock.ts';

const HOSTS: Record<string, string> = {
  Production: 'api.storekit.apple.com',
  Sandbox: 'api.storekit-sandbox.apple.com',
};

const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export function createTransaction(overrides: object = {}) {
  return {
    bundleId: 'app.hinowa',
    productId: 'app.hinowa.premium.monthly',
    environment: 'Production',
    originalTransactionId: '2000000123',
    expiresDate: Date.now() + 30 * DAY_MS,
    ...overrides,
  };
}

type Subscription = { status: number; transaction: ReturnType<typeof createTransaction>; renewal?: object };

/** Serves Get All Subscription Statuses for one subscription, to callers with a valid API token. */
export async function startAppStoreMock() {
  const signer = await createAppleSigner();
  const state = { subscription: undefined as Subscription | undefined, failureStatus: undefined as number | undefined };

  const app = express().get('/:host/inApps/v1/subscriptions/:id', async (request, response) => {
    const { payload, protectedHeader } = await jwtVerify(request.get('Authorization')!.slice(7), apiKeys.publicKey, {
      issuer: 'issuer-id',
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
    });
    if (payload.bid !== 'app.hinowa' || protectedHeader.kid !== 'key-id') return response.sendStatus(401);
    if (state.failureStatus) return response.sendStatus(state.failureStatus);

    const { status, transaction, renewal = {} } = state.subscription ?? {};
    const { host, id } = request.params;
    if (transaction?.originalTransactionId !== id || HOSTS[transaction.environment] !== host) {
      return response.status(404).json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    }
    const lastTransaction = {
      originalTransactionId: id,
      status,
      signedTransactionInfo: await signer.sign(transaction),
      signedRenewalInfo: await signer.sign(renewal),
    };
    return response.json({ data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }] });
  });

  const server = await startHttpMock(app);
  const verifier = new AppStoreVerifier({
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: apiKeys.privateKey,
    rootFingerprint: signer.rootFingerprint,
    fetch: createRedirectedFetch(server.url),
  });
  return Object.assign(state, server, { signer, verifier });
}
