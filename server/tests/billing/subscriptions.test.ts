import { describe, expect } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.ts';
import {
  countOutcomes,
  createApiClient,
  createCommentRequest,
  getOutcome,
  type ApiClient,
} from '../support/api-client.ts';
import { advanceClock, test } from '../support/fixtures.ts';
import { createPurchase } from '../support/google-play-mock.ts';

function verifyToken(client: ApiClient, receipt: string) {
  return client.post('/billing/verify').send({ platform: 'android', receipt });
}

async function callPremiumRoute(client: ApiClient) {
  return getOutcome(await client.post('/ai').send(createCommentRequest()));
}

describe('linking', () => {
  test('stores nothing for a signed-out buyer', async ({ instance, mocks }) => {
    mocks.googlePlay.purchases.set('token', createPurchase());

    await verifyToken(instance.client, 'token').expect(200);

    expect((await instance.dumpTables()).subscriptions).toEqual([]);
  });

  test('treats an invalid bearer token as signed out', async ({ instance, mocks }) => {
    mocks.googlePlay.purchases.set('token', createPurchase());

    expect((await verifyToken(createApiClient(instance.url, 'revoked'), 'token')).body.premium).toBe(true);
  });

  test('moves a subscription to the latest account', async ({ instance }) => {
    const first = await instance.signInWithPremium();
    const second = await instance.signIn('second@example.com');

    await verifyToken(second.client, first.purchaseToken);

    expect(await callPremiumRoute(first.client)).toBe('premium_required');
    expect(await callPremiumRoute(second.client)).toBe(200);
  });

  test('keeps the link after a signed-out verification', async ({ instance }) => {
    const { client, purchaseToken } = await instance.signInWithPremium();

    await verifyToken(instance.client, purchaseToken);

    expect(await callPremiumRoute(client)).toBe(200);
  });

  test('accepts concurrent verifications of one receipt', async ({ instance, mocks }) => {
    const { client } = await instance.signIn();
    mocks.googlePlay.purchases.set('token', createPurchase());

    const responses = await Promise.all(Array.from({ length: 8 }, () => verifyToken(client, 'token')));

    expect(countOutcomes(responses)).toEqual({ 200: 8 });
  });

  test('keeps an active subscription when an expired one is verified', async ({ instance, mocks }) => {
    const { client } = await instance.signInWithPremium();
    mocks.googlePlay.purchases.set('expired', createPurchase({ state: 'EXPIRED' }));

    await verifyToken(client, 'expired');

    expect(await callPremiumRoute(client)).toBe(200);
  });

  test('is an error for a store without credentials', async ({ startInstance }) => {
    const { client } = await startInstance({ dependencies: { receiptVerifiers: {} } });

    expect(getOutcome(await verifyToken(client, 'token'))).toBe('store_unavailable');
  });
});

describe('GET /billing/entitlement', () => {
  test('gives another device of the account the subscription', async ({ instance, mocks }) => {
    const expiresAt = Date.now() + DAY_MS;
    mocks.googlePlay.purchases.set('token', createPurchase({ expiresAt }));
    await verifyToken((await instance.signIn()).client, 'token');

    const response = await (await instance.signIn()).client.get('/billing/entitlement');

    expect(response.body).toEqual({ premium: true, expiresAt });
  });

  test("does not give another account's subscription", async ({ instance }) => {
    await instance.signInWithPremium('other@example.com');

    const response = await (await instance.signIn()).client.get('/billing/entitlement');

    expect(response.body).toEqual({ premium: false, expiresAt: null });
  });

  test('is an error when the store cannot confirm a renewal', async ({ instance, mocks }) => {
    const { client } = await instance.signIn();
    mocks.googlePlay.purchases.set('token', createPurchase({ expiresAt: Date.now() + HOUR_MS }));
    await verifyToken(client, 'token');
    advanceClock(HOUR_MS);
    mocks.googlePlay.failureStatus = 500;

    expect(getOutcome(await client.get('/billing/entitlement'))).toBe('store_unavailable');
  });
});

describe('a plan change', () => {
  test('takes the subscription from the account of the linked token', async ({ instance, mocks }) => {
    const first = await instance.signInWithPremium();
    const second = await instance.signIn('second@example.com');
    mocks.googlePlay.purchases.set('new', createPurchase({ linkedPurchaseToken: first.purchaseToken }));

    await verifyToken(second.client, 'new');

    expect(await callPremiumRoute(first.client)).toBe('premium_required');
  });

  test('made signed out stays with the linked account', async ({ instance, mocks }) => {
    const { client, purchaseToken } = await instance.signInWithPremium();
    mocks.googlePlay.purchases.set(purchaseToken, createPurchase({ state: 'EXPIRED' }));
    mocks.googlePlay.purchases.set('new', createPurchase({ linkedPurchaseToken: purchaseToken }));

    await verifyToken(instance.client, 'new');
    advanceClock(2 * DAY_MS);

    expect(await callPremiumRoute(client)).toBe(200);
  });

  test('does not let an earlier token serve a second account', async ({ instance, mocks }) => {
    const first = await instance.signInWithPremium();
    const second = await instance.signIn('second@example.com');
    mocks.googlePlay.purchases.set('newer', createPurchase({ linkedPurchaseToken: first.purchaseToken }));
    mocks.googlePlay.purchases.set('newest', createPurchase({ linkedPurchaseToken: 'newer' }));
    await verifyToken(first.client, 'newer');
    await verifyToken(first.client, 'newest');

    await verifyToken(second.client, first.purchaseToken);

    expect((await instance.dumpTables()).subscriptions).toMatchObject([{ id: 'newest', user_id: second.userId }]);
  });

  test('that is pending leaves the current plan active', async ({ instance, mocks }) => {
    const { client, purchaseToken } = await instance.signInWithPremium();
    mocks.googlePlay.purchases.set('new', createPurchase({ state: 'PENDING', linkedPurchaseToken: purchaseToken }));

    await verifyToken(client, 'new');

    expect(await callPremiumRoute(client)).toBe(200);
  });
});

describe('rechecking a subscription that expires in an hour', () => {
  const expiringTest = test.extend<{ client: ApiClient }>({
    client: async ({ instance, mocks }, provide) => {
      const { client } = await instance.signIn();
      mocks.googlePlay.purchases.set('token', createPurchase({ expiresAt: Date.now() + HOUR_MS }));
      await verifyToken(client, 'token');
      mocks.googlePlay.lookupCount = 0;
      await provide(client);
    },
  });

  expiringTest('makes no store call before the expiry', async ({ client, mocks }) => {
    await callPremiumRoute(client);

    expect(mocks.googlePlay.lookupCount).toBe(0);
  });

  expiringTest('stores a renewal after one store call', async ({ client, mocks }) => {
    advanceClock(HOUR_MS);
    mocks.googlePlay.purchases.set('token', createPurchase());

    expect([await callPremiumRoute(client), await callPremiumRoute(client)]).toEqual([200, 200]);
    expect(mocks.googlePlay.lookupCount).toBe(1);
  });

  expiringTest('ends access without a renewal', async ({ client }) => {
    advanceClock(HOUR_MS);

    expect(await callPremiumRoute(client)).toBe('premium_required');
  });

  expiringTest('ends access when the store no longer knows the token', async ({ client, mocks }) => {
    advanceClock(HOUR_MS);
    mocks.googlePlay.purchases.clear();

    expect(await callPremiumRoute(client)).toBe('premium_required');
  });

  expiringTest('reports a store outage as an error', async ({ client, mocks }) => {
    advanceClock(HOUR_MS);
    mocks.googlePlay.failureStatus = 500;

    expect(await callPremiumRoute(client)).toBe('store_unavailable');
  });

  expiringTest('finds a late renewal within 15 minutes', async ({ client, mocks }) => {
    advanceClock(HOUR_MS);
    await callPremiumRoute(client);
    mocks.googlePlay.purchases.set('token', createPurchase());
    advanceClock(15 * MINUTE_MS);

    expect(await callPremiumRoute(client)).toBe(200);
  });
});

describe('rechecking an unexpired subscription after a day', () => {
  test('finds a refund', async ({ instance, mocks }) => {
    const { client, purchaseToken } = await instance.signInWithPremium();
    mocks.googlePlay.purchases.set(purchaseToken, createPurchase({ state: 'EXPIRED' }));
    advanceClock(DAY_MS);

    expect(await callPremiumRoute(client)).toBe('premium_required');
  });

  test('keeps access during a store outage', async ({ instance, mocks }) => {
    const { client } = await instance.signInWithPremium();
    mocks.googlePlay.failureStatus = 500;
    advanceClock(DAY_MS);

    expect(await callPremiumRoute(client)).toBe(200);
  });
});
