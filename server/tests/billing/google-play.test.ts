import { expect } from 'vitest';
import { DAY_MS } from '../../src/time.ts';
import { getOutcome, type ApiClient } from '../support/api-client.ts';
import { test } from '../support/fixtures.ts';
import { createPurchase } from '../support/google-play-mock.ts';

const NOT_PREMIUM = { premium: false, expiresAt: null };

function verifyToken(client: ApiClient, receipt = 'token') {
  return client.post('/billing/verify').send({ platform: 'android', receipt });
}

test.for(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('%s grants access', async (state, { instance, mocks }) => {
  const expiresAt = Date.now() + DAY_MS;
  mocks.googlePlay.purchases.set('token', createPurchase({ state, expiresAt }));

  expect((await verifyToken(instance.client)).body).toEqual({ premium: true, expiresAt });
});

test.for(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'])('%s grants nothing', async (state, { instance, mocks }) => {
  mocks.googlePlay.purchases.set('token', createPurchase({ state }));

  expect((await verifyToken(instance.client)).body).toEqual(NOT_PREMIUM);
});

test('CANCELED grants nothing after its expiry', async ({ instance, mocks }) => {
  mocks.googlePlay.purchases.set('token', createPurchase({ state: 'CANCELED', expiresAt: Date.now() - 1 }));

  expect((await verifyToken(instance.client)).body).toEqual(NOT_PREMIUM);
});

test('a token that Google no longer keeps grants nothing', async ({ instance, mocks }) => {
  mocks.googlePlay.failureStatus = 410;

  expect((await verifyToken(instance.client)).body).toEqual(NOT_PREMIUM);
});

test('a purchase of another product is refused', async ({ instance, mocks }) => {
  mocks.googlePlay.purchases.set('token', createPurchase({ productId: 'app.hinowa.other' }));

  expect(getOutcome(await verifyToken(instance.client))).toBe('invalid_receipt');
});

test.for(['unknown', '..', 'x/../token', 'token?x', 'a\0b', '\ud83d'])(
  'the token %j is refused',
  async (token, { instance, mocks }) => {
    mocks.googlePlay.purchases.set('token', createPurchase());

    expect(getOutcome(await verifyToken(instance.client, token))).toBe('invalid_receipt');
  },
);

test.for([401, 403, 429, 500])('status %i from the store is an error', async (status, { instance, mocks }) => {
  mocks.googlePlay.failureStatus = status;

  expect(getOutcome(await verifyToken(instance.client))).toBe('store_unavailable');
});

test('refused service account credentials are an error', async ({ instance, mocks }) => {
  mocks.googlePlay.isAccountDisabled = true;

  expect(getOutcome(await verifyToken(instance.client))).toBe('store_unavailable');
});

test('an unresponsive store is an error', async ({ instance, mocks }) => {
  mocks.googlePlay.isUnresponsive = true;

  expect(getOutcome(await verifyToken(instance.client))).toBe('store_unavailable');
});

test('a malformed store response is an error', async ({ instance, mocks }) => {
  mocks.googlePlay.purchases.set('token', {});

  expect(getOutcome(await verifyToken(instance.client))).toBe('store_unavailable');
});
