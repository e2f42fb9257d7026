import { Linking, Platform } from 'react-native';
import { createStoreBilling } from '@/platform/native/billing';
import type { StorePurchase } from '@/platform/native/specs/NativeHinowaBilling';

const MONTHLY_ID = 'app.hinowa.premium.monthly';
const YEARLY_ID = 'app.hinowa.premium.yearly';
const PREMIUM = { premium: true, expiresAt: 1_800_000_000_000 };
const NOT_PREMIUM = { premium: false, expiresAt: null };

function createPurchase(id: string, overrides: Partial<StorePurchase> = {}): StorePurchase {
  return { id, productId: YEARLY_ID, receipt: `receipt-${id}`, purchasedAt: 1, isFinished: false, ...overrides };
}

function createStoreError(code: string) {
  return Object.assign(new Error(`Store error ${code}`), { code });
}

/** `purchases` is the store account's state, which the stand-in of the native module reads and changes. */
function setUpBilling(purchases: StorePurchase[] = []) {
  const updateListeners = new Set<(purchase: StorePurchase) => unknown>();
  const store = {
    getProducts: jest.fn(async () => [
      { id: MONTHLY_ID, price: 450, displayPrice: '¥450' },
      { id: YEARLY_ID, price: 3000, displayPrice: '¥3,000' },
    ]),
    purchase: jest.fn(async (productId: string) => {
      purchases.push(createPurchase('new', { productId, purchasedAt: 100 }));
      return { ...purchases.at(-1)! };
    }),
    getPurchases: jest.fn(async () => purchases.map((purchase) => ({ ...purchase }))),
    finishPurchase: jest.fn(async (purchaseId: string) => {
      for (const purchase of purchases) purchase.isFinished ||= purchase.id === purchaseId;
    }),
    synchronizePurchases: jest.fn(async () => {}),
    observePurchases: jest.fn(),
    onPurchaseUpdated(listener: (purchase: StorePurchase) => unknown) {
      updateListeners.add(listener);
      return { remove: () => updateListeners.delete(listener) };
    },
  };
  const verifyReceipt = jest.fn().mockResolvedValue(PREMIUM);
  const billing = createStoreBilling(store, verifyReceipt);
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);
  const emitUpdate = (purchase: StorePurchase) => Promise.all([...updateListeners].map((notify) => notify(purchase)));
  return { billing, store, purchases, verifyReceipt, listener, unsubscribe, emitUpdate };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('getPlans', () => {
  test('lists the yearly plan first, with the prices of the storefront', async () => {
    expect(await setUpBilling().billing.getPlans()).toEqual([
      { id: YEARLY_ID, period: 'yearly', price: 3000, displayPrice: '¥3,000' },
      { id: MONTHLY_ID, period: 'monthly', price: 450, displayPrice: '¥450' },
    ]);
  });

  test('is unavailable when the store lists no product', async () => {
    const { billing, store } = setUpBilling();
    store.getProducts.mockResolvedValue([]);
    await expect(billing.getPlans()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('purchase', () => {
  test.each(['ios', 'android'] as const)('sends the receipt with the platform %s', async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { billing, verifyReceipt } = setUpBilling();
    expect(await billing.purchase(YEARLY_ID)).toEqual(PREMIUM);
    expect(verifyReceipt).toHaveBeenCalledWith({ platform, receipt: 'receipt-new' });
  });

  test('finishes a verified purchase', async () => {
    const { billing, purchases } = setUpBilling();
    await billing.purchase(YEARLY_ID);
    expect(purchases).toMatchObject([{ isFinished: true }]);
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unavailable', 'unavailable'],
    ['EUNSPECIFIED', 'failed'],
  ])('reports the store error %s as %s', async (storeCode, expectedCode) => {
    const { billing, store } = setUpBilling();
    store.purchase.mockRejectedValue(createStoreError(storeCode));
    await expect(billing.purchase(YEARLY_ID)).rejects.toMatchObject({ code: expectedCode });
  });

  test('replaces the subscription to the other plan', async () => {
    const { billing, store } = setUpBilling([createPurchase('old', { productId: MONTHLY_ID, isFinished: true })]);
    await billing.purchase(YEARLY_ID);
    expect(store.purchase).toHaveBeenCalledWith(YEARLY_ID, 'old');
  });

  test('grants a plan that the store account already owns', async () => {
    const { billing, store } = setUpBilling([createPurchase('old', { isFinished: true })]);
    store.purchase.mockRejectedValue(createStoreError('alreadyOwned'));
    expect(await billing.purchase(YEARLY_ID)).toEqual(PREMIUM);
  });

  test('leaves an Android purchase that grants nothing unacknowledged, so that Google refunds it', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { billing, purchases, verifyReceipt } = setUpBilling();
    verifyReceipt.mockResolvedValue(NOT_PREMIUM);
    await billing.purchase(YEARLY_ID);
    expect(purchases).toMatchObject([{ isFinished: false }]);
  });

  test('grants premium when finishing fails, and finishes on the retry', async () => {
    const { billing, store, purchases } = setUpBilling();
    store.finishPurchase.mockRejectedValueOnce(createStoreError('unavailable'));
    expect(await billing.purchase(YEARLY_ID)).toEqual(PREMIUM);
    await jest.advanceTimersByTimeAsync(5_000);
    expect(purchases).toMatchObject([{ isFinished: true }]);
  });
});

describe('a paid purchase whose verification fails', () => {
  async function purchaseOffline() {
    const context = setUpBilling();
    context.verifyReceipt.mockRejectedValue(new Error('Network request failed'));
    await expect(context.billing.purchase(YEARLY_ID)).rejects.toMatchObject({ code: 'unverified' });
    return context;
  }

  test('stays unfinished', async () => {
    expect((await purchaseOffline()).purchases).toMatchObject([{ isFinished: false }]);
  });

  test('reaches the subscribers once the server answers', async () => {
    const { verifyReceipt, listener } = await purchaseOffline();
    await jest.advanceTimersByTimeAsync(5_000);
    verifyReceipt.mockResolvedValue(PREMIUM);
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(listener.mock.calls).toEqual([[PREMIUM]]);
  });

  test('is retried after 5 s, 30 s, 2 min and then every 10 min', async () => {
    const { verifyReceipt } = await purchaseOffline();
    await jest.advanceTimersByTimeAsync(5_000 + 30_000 + 120_000 + 2 * 600_000);
    expect(verifyReceipt).toHaveBeenCalledTimes(6);
  });

  test('is granted and finished by the refresh after a relaunch', async () => {
    const { purchases, unsubscribe } = await purchaseOffline();
    unsubscribe();
    expect(await setUpBilling(purchases).billing.refresh()).toEqual(PREMIUM);
    expect(purchases).toMatchObject([{ isFinished: true }]);
  });

  test('leaves no timer after the last unsubscribe', async () => {
    (await purchaseOffline()).unsubscribe();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('refresh', () => {
  test('resolves to null without a purchase', async () => {
    expect(await setUpBilling().billing.refresh()).toBeNull();
  });

  test('never prompts for credentials', async () => {
    const { billing, store } = setUpBilling([createPurchase('old', { isFinished: true })]);
    await billing.refresh();
    expect(store.synchronizePurchases).not.toHaveBeenCalled();
  });

  test('rejects instead of revoking premium when the server cannot answer', async () => {
    const { billing, verifyReceipt } = setUpBilling([createPurchase('old', { isFinished: true })]);
    verifyReceipt.mockRejectedValue(new Error('HTTP 500'));
    await expect(billing.refresh()).rejects.toMatchObject({ code: 'unverified' });
  });

  test('finishes every unfinished renewal', async () => {
    const { billing, purchases } = setUpBilling([createPurchase('march'), createPurchase('april', { purchasedAt: 2 })]);
    await billing.refresh();
    expect(purchases).toMatchObject([{ isFinished: true }, { isFinished: true }]);
  });

  test('keeps the entitlement of the newest purchase when an older one has expired', async () => {
    const { billing, verifyReceipt } = setUpBilling([createPurchase('old'), createPurchase('new', { purchasedAt: 2 })]);
    verifyReceipt.mockImplementation(async ({ receipt }) => (receipt === 'receipt-new' ? PREMIUM : NOT_PREMIUM));
    expect(await billing.refresh()).toEqual(PREMIUM);
  });
});

describe('restore', () => {
  test('finds a purchase that only the synchronisation reveals', async () => {
    const { billing, store, purchases } = setUpBilling();
    store.synchronizePurchases.mockImplementation(async () => void purchases.push(createPurchase('other-device')));
    expect(await billing.restore()).toEqual(PREMIUM);
  });

  test('is not premium without a purchase', async () => {
    expect(await setUpBilling().billing.restore()).toEqual(NOT_PREMIUM);
  });
});

describe('subscribe', () => {
  test('reports a purchase that was approved outside the app', async () => {
    const { purchases, listener, emitUpdate } = setUpBilling();
    purchases.push(createPurchase('approved'));
    await emitUpdate(createPurchase('approved'));
    expect(listener.mock.calls).toEqual([[PREMIUM]]);
  });

  test('reports a refund, which the store no longer lists', async () => {
    const { verifyReceipt, listener, emitUpdate } = setUpBilling();
    verifyReceipt.mockResolvedValue(NOT_PREMIUM);
    await emitUpdate(createPurchase('refunded'));
    expect(listener.mock.calls).toEqual([[NOT_PREMIUM]]);
  });

  test('verifies nothing after the last unsubscribe', async () => {
    const { verifyReceipt, unsubscribe, emitUpdate } = setUpBilling();
    unsubscribe();
    await emitUpdate(createPurchase('renewal'));
    expect(verifyReceipt).not.toHaveBeenCalled();
  });
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions?package=app.hinowa'],
] as const)('opens the subscription settings on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await setUpBilling().billing.openSubscriptionSettings();
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
