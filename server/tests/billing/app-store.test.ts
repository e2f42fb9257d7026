import { describe, expect } from 'vitest';
import { DAY_MS } from '../../src/time.ts';
import { getOutcome, uploadBackup, type ApiClient } from '../support/api-client.ts';
import { createTransaction } from '../support/app-store-mock.ts';
import { createAppleSigner, LEAF_EXPIRY } from '../support/apple-signer.ts';
import { advanceClock, setClock, test } from '../support/fixtures.ts';

const NOT_PREMIUM = { premium: false, expiresAt: null };

function verifyReceipt(client: ApiClient, receipt: string) {
  return client.post('/billing/verify').send({ platform: 'ios', receipt });
}

describe('subscription state', () => {
  test.for(['Production', 'Sandbox'])('is read from the %s API', async (environment, { instance, mocks }) => {
    const transaction = createTransaction({ environment });
    mocks.appStore.subscription = { status: 1, transaction };

    const response = await verifyReceipt(instance.client, await mocks.appStore.signer.sign(transaction));

    expect(response.body).toEqual({ premium: true, expiresAt: transaction.expiresDate });
  });

  test('follows a renewal that is newer than the receipt', async ({ instance, mocks }) => {
    const receipt = await mocks.appStore.signer.sign(createTransaction({ expiresDate: Date.now() - DAY_MS }));
    const transaction = createTransaction();
    mocks.appStore.subscription = { status: 1, transaction };

    expect((await verifyReceipt(instance.client, receipt)).body.expiresAt).toBe(transaction.expiresDate);
  });

  test('grants access until the grace period ends', async ({ instance, mocks }) => {
    const transaction = createTransaction({ expiresDate: Date.now() - DAY_MS });
    const gracePeriodExpiresDate = Date.now() + 15 * DAY_MS;
    mocks.appStore.subscription = { status: 4, transaction, renewal: { gracePeriodExpiresDate } };

    const response = await verifyReceipt(instance.client, await mocks.appStore.signer.sign(transaction));

    expect(response.body).toEqual({ premium: true, expiresAt: gracePeriodExpiresDate });
  });

  test('grants one day for a grace period without an end date', async ({ instance, mocks }) => {
    setClock(Date.now());
    const transaction = createTransaction({ expiresDate: Date.now() - DAY_MS });
    mocks.appStore.subscription = { status: 4, transaction };

    const response = await verifyReceipt(instance.client, await mocks.appStore.signer.sign(transaction));

    expect(response.body.expiresAt).toBe(Date.now() + DAY_MS);
  });

  test.for([
    ['expired', 2, {}],
    ['in billing retry', 3, {}],
    ['revoked', 5, {}],
    ['refunded', 1, { revocationDate: 1 }],
  ] as const)('grants nothing when %s', async ([, status, overrides], { instance, mocks }) => {
    const receipt = await mocks.appStore.signer.sign(createTransaction());
    mocks.appStore.subscription = { status, transaction: createTransaction(overrides) };

    expect((await verifyReceipt(instance.client, receipt)).body).toEqual(NOT_PREMIUM);
  });

  test('is rechecked after the stored expiry', async ({ instance, mocks }) => {
    const { client } = await instance.signIn();
    const transaction = createTransaction({ environment: 'Sandbox' });
    mocks.appStore.subscription = { status: 1, transaction };
    await verifyReceipt(client, await mocks.appStore.signer.sign(transaction));
    advanceClock(31 * DAY_MS);
    mocks.appStore.subscription = { status: 1, transaction: createTransaction({ environment: 'Sandbox' }) };

    expect(getOutcome(await uploadBackup(client))).toBe(200);
  });

  test.for([401, 429, 500])('is an error when the store answers %i', async (status, { instance, mocks }) => {
    mocks.appStore.failureStatus = status;

    const response = await verifyReceipt(instance.client, await mocks.appStore.signer.sign(createTransaction()));

    expect(getOutcome(response)).toBe('store_unavailable');
  });

  test('is an invalid receipt when the store does not know the transaction', async ({ instance, mocks }) => {
    const response = await verifyReceipt(instance.client, await mocks.appStore.signer.sign(createTransaction()));

    expect(getOutcome(response)).toBe('invalid_receipt');
  });
});

describe('for an active subscription, a receipt is refused', () => {
  test.beforeEach(({ mocks }) => {
    mocks.appStore.subscription = { status: 1, transaction: createTransaction() };
  });

  test.for(['2000000123', 'a.b.c', 'dev:subscription:9999999999999'])('as the text %s', async (text, { instance }) => {
    expect(getOutcome(await verifyReceipt(instance.client, text))).toBe('invalid_receipt');
  });

  test.for([
    { bundleId: 'com.example.other' },
    { productId: 'app.hinowa.other' },
    { environment: 'Xcode' },
    { signedDate: LEAF_EXPIRY.getTime() + DAY_MS },
  ])('with the payload %j', async (overrides, { instance, mocks }) => {
    const receipt = await mocks.appStore.signer.sign(createTransaction(overrides));

    expect(getOutcome(await verifyReceipt(instance.client, receipt))).toBe('invalid_receipt');
  });

  test('when its payload was altered', async ({ instance, mocks }) => {
    const { sign } = mocks.appStore.signer;
    const [header, , signature] = (await sign(createTransaction({ originalTransactionId: '1' }))).split('.');
    const [, payload] = (await sign(createTransaction())).split('.');

    const response = await verifyReceipt(instance.client, `${header}.${payload}.${signature}`);

    expect(getOutcome(response)).toBe('invalid_receipt');
  });

  test.for([0, 1, 2])('when only the top %i certificates are trusted', async (trustedCount, { instance, mocks }) => {
    const untrusted = await createAppleSigner();
    const splitIndex = 3 - trustedCount;
    const chain = [...untrusted.chain.slice(0, splitIndex), ...mocks.appStore.signer.chain.slice(splitIndex)];

    const response = await verifyReceipt(instance.client, await untrusted.sign(createTransaction(), chain));

    expect(getOutcome(response)).toBe('invalid_receipt');
  });

  test.for([{ leafOid: '1.2.3' }, { intermediateOid: '1.2.3' }, { isIntermediateCa: false }])(
    'when its chain under the trusted root has %j',
    async (options, { instance, mocks }) => {
      const signer = await createAppleSigner({ root: mocks.appStore.signer.root, ...options });

      const response = await verifyReceipt(instance.client, await signer.sign(createTransaction()));

      expect(getOutcome(response)).toBe('invalid_receipt');
    },
  );
});
