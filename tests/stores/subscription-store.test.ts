import { http } from 'msw';
import type { Billing, VerifyReceipt } from '@/platform/billing';
import { createStores, type Stores } from '@/stores/create-stores';
import { createSignedInStores, EMAIL, setUpMockApi } from '../msw/mock-api';
import { createTestStores, TEST_API_URL } from '../support/test-services';

const mockApi = setUpMockApi();
const NO_ENTITLEMENT = { premium: false, expiresAt: null };

const isPremium = ({ settingsStore }: Stores) => settingsStore.getState().settings.premium;

async function createSubscriberStores() {
  const stores = await createTestStores({ plan: 'free' });
  await stores.subscriptionStore.getState().purchase('yearly');
  return stores;
}

/** Relaunches a subscriber's app with a store that lists no purchase. */
async function relaunchWithoutPurchase() {
  const { services } = await createSubscriberStores();
  const createBilling = (verifyReceipt: VerifyReceipt): Billing => ({
    ...services.createBilling(verifyReceipt),
    purchase: async () => ({ premium: true, expiresAt: null }),
    refresh: async () => null,
    restore: async () => NO_ENTITLEMENT,
  });
  return createStores({ ...services, createBilling });
}

test('a purchase without an account stores the entitlement', async () => {
  const { settingsStore } = await createSubscriberStores();
  expect(settingsStore.getState().settings).toMatchObject({
    premium: true,
    premiumExpiresAt: mockApi.entitlement.expiresAt,
  });
});

test('a refresh stores the expiry of a renewal', async () => {
  const { subscriptionStore, settingsStore } = await createSubscriberStores();
  mockApi.entitlement = { premium: true, expiresAt: Date.parse('2029-01-13') };
  await subscriptionStore.getState().refresh();
  expect(settingsStore.getState().settings.premiumExpiresAt).toBe(Date.parse('2029-01-13'));
});

test('a purchase whose verification failed is granted by the next refresh', async () => {
  const stores = await createTestStores({ plan: 'free' });
  stores.services.appStore.setPurchaseResult('unverified');
  await expect(stores.subscriptionStore.getState().purchase('yearly')).rejects.toMatchObject({ code: 'unverified' });
  stores.services.appStore.setPurchaseResult('success');
  await stores.subscriptionStore.getState().refresh();
  expect(isPremium(stores)).toBe(true);
});

describe('hasUnverifiedPurchase', () => {
  async function relaunchWithUnverifiedPurchase() {
    const { services, subscriptionStore } = await createTestStores({ plan: 'free' });
    services.appStore.setPurchaseResult('unverified');
    await expect(subscriptionStore.getState().purchase('yearly')).rejects.toMatchObject({ code: 'unverified' });
    const relaunched = await createStores(services);
    await relaunched.subscriptionStore.getState().refresh();
    return { appStore: services.appStore, subscriptionStore: relaunched.subscriptionStore };
  }

  test('is true after a relaunch', async () => {
    const { subscriptionStore } = await relaunchWithUnverifiedPurchase();
    expect(subscriptionStore.getState().hasUnverifiedPurchase).toBe(true);
  });

  test('is false once the server has answered', async () => {
    const { appStore, subscriptionStore } = await relaunchWithUnverifiedPurchase();
    appStore.setPurchaseResult('success');
    await subscriptionStore.getState().refresh();
    expect(subscriptionStore.getState().hasUnverifiedPurchase).toBe(false);
  });
});

test('a pending purchase is granted when the store completes it', async () => {
  const stores = await createTestStores({ plan: 'free' });
  stores.subscriptionStore.getState().observePurchases();
  stores.services.appStore.setPurchaseResult('pending');
  await expect(stores.subscriptionStore.getState().purchase('yearly')).rejects.toMatchObject({ code: 'pending' });
  await stores.services.appStore.completePendingPurchase();
  await stores.settingsStore.getState().updateSettings({});
  expect(isPremium(stores)).toBe(true);
});

test.each(['unavailable', 'unverified'] as const)('a refresh that fails as %s keeps premium', async (result) => {
  const stores = await createSubscriberStores();
  stores.services.appStore.setPurchaseResult(result);
  await stores.subscriptionStore.getState().refresh();
  expect(isPremium(stores)).toBe(true);
});

describe.each(['refresh', 'restore'] as const)('%s when the store lists no purchase', (action) => {
  test('keeps premium while the server confirms the stored receipt', async () => {
    const stores = await relaunchWithoutPurchase();
    await stores.subscriptionStore.getState()[action]();
    expect(isPremium(stores)).toBe(true);
  });

  test('keeps premium while the server is unreachable', async () => {
    const stores = await relaunchWithoutPurchase();
    mockApi.isOffline = true;
    await stores.subscriptionStore.getState()[action]();
    expect(isPremium(stores)).toBe(true);
  });

  test('ends premium when the server reports a refund', async () => {
    const stores = await relaunchWithoutPurchase();
    mockApi.entitlement = NO_ENTITLEMENT;
    await stores.subscriptionStore.getState()[action]();
    expect(isPremium(stores)).toBe(false);
  });
});

test('a late answer about an old receipt does not revoke a new purchase', async () => {
  const stores = await relaunchWithoutPurchase();
  Object.assign(mockApi, { entitlement: NO_ENTITLEMENT, delayMilliseconds: 20 });
  const { refresh, purchase } = stores.subscriptionStore.getState();
  await Promise.all([refresh(), purchase('yearly')]);
  expect(isPremium(stores)).toBe(true);
});

describe('a subscription that another device linked to the account', () => {
  const refresh = ({ subscriptionStore }: Stores) => subscriptionStore.getState().refresh();

  function signInWithoutPurchase() {
    mockApi.subscriberId = EMAIL;
    return createSignedInStores({ plan: 'free' });
  }

  test('grants premium at sign-in', async () => {
    expect((await signInWithoutPurchase()).settingsStore.getState().settings).toMatchObject({
      premium: true,
      premiumExpiresAt: mockApi.entitlement.expiresAt,
    });
  });

  test("grants premium while this device's store is unavailable", async () => {
    const stores = await createSignedInStores({ plan: 'free' });
    stores.services.appStore.setPurchaseResult('unavailable');
    mockApi.subscriberId = EMAIL;
    await refresh(stores);
    expect(isPremium(stores)).toBe(true);
  });

  test('keeps premium while the server is unreachable', async () => {
    const stores = await signInWithoutPurchase();
    mockApi.isOffline = true;
    await refresh(stores);
    expect(isPremium(stores)).toBe(true);
  });

  test('ends when it moves to another account', async () => {
    const stores = await signInWithoutPurchase();
    mockApi.subscriberId = 'other@example.com';
    await refresh(stores);
    expect(isPremium(stores)).toBe(false);
  });

  test('ends at sign-out', async () => {
    const stores = await signInWithoutPurchase();
    await stores.accountStore.getState().signOut();
    expect(isPremium(stores)).toBe(false);
  });

  test('is not granted by an answer that arrives after the sign-out', async () => {
    const stores = await signInWithoutPurchase();
    mockApi.overrideHandlers(http.get(`${TEST_API_URL}/billing/entitlement`, stores.accountStore.getState().signOut));
    await refresh(stores);
    expect(isPremium(stores)).toBe(false);
  });

  test('is replaced by a purchase on this device, which outlasts the sign-out', async () => {
    const stores = await signInWithoutPurchase();
    await stores.subscriptionStore.getState().purchase('yearly');
    await stores.accountStore.getState().signOut();
    expect(isPremium(stores)).toBe(true);
  });
});
