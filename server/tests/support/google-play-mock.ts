import { generateKeyPairSync } from 'node:crypto';
import express from 'express';
import { jwtVerify } from 'jose';
import { GooglePlayVerifier } from '../../src/billing/google-play.ts';
import { DAY_MS } from '../../src/time.ts';
import { createRedirectedFetch, startHttpMock } from './http-mock.ts';

const CLIENT_EMAIL = 'billing@example.com';
const PURCHASE_PATH =
  '/androidpublisher.googleapis.com/androidpublisher/v3/applications/app.hinowa/purchases/subscriptionsv2/tokens/:token';

const accountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

export function createPurchase({
  state = 'ACTIVE',
  productId = 'app.hinowa.premium.yearly',
  expiresAt = Date.now() + 365 * DAY_MS,
  linkedPurchaseToken = undefined as string | undefined,
} = {}) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    linkedPurchaseToken,
    lineItems: [{ productId, expiryTime: new Date(expiresAt).toISOString() }],
  };
}

/** Serves the OAuth token endpoint and purchases.subscriptionsv2.get. */
export async function startGooglePlayMock() {
  const state = {
    purchases: new Map<string, object>(),
    lookupCount: 0,
    failureStatus: undefined as number | undefined,
    isAccountDisabled: false,
    isUnresponsive: false,
  };

  const app = express()
    .post('/oauth2.googleapis.com/token', express.urlencoded(), async (request, response) => {
      const { payload } = await jwtVerify(request.body.assertion, accountKeys.publicKey, { issuer: CLIENT_EMAIL });
      if (state.isAccountDisabled || payload.scope !== 'https://www.googleapis.com/auth/androidpublisher') {
        return response.status(400).json({ error: 'invalid_grant' });
      }
      return response.json({ access_token: 'access-token', token_type: 'Bearer', expires_in: 3599 });
    })
    .get(PURCHASE_PATH, (request, response) => {
      state.lookupCount += 1;
      if (state.isUnresponsive) return;
      if (request.get('Authorization') !== 'Bearer access-token') return response.sendStatus(401);
      if (state.failureStatus) return response.sendStatus(state.failureStatus);
      const purchase = state.purchases.get(request.params.token);
      return purchase ? response.json(purchase) : response.status(400).json({ error: { message: 'Invalid Value' } });
    });

  const server = await startHttpMock(app);
  const verifier = new GooglePlayVerifier({
    clientEmail: CLIENT_EMAIL,
    privateKey: accountKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }) as string,
    fetch: createRedirectedFetch(server.url),
  });
  return Object.assign(state, server, { verifier });
}
