import { createStores } from '@/stores/create-stores';
import { readSnapshot } from '../fixtures/snapshots';
import { SIGN_IN_CODE } from '../msw/handlers';
import { createSignedInStores, EMAIL, setUpMockApi } from '../msw/mock-api';
import { createTestServices, createTestStores } from '../support/test-services';

const mockApi = setUpMockApi();

test('a session survives a relaunch', async () => {
  const { sessionStore, settingsStore } = await createStores((await createSignedInStores()).services);
  expect(sessionStore.getState().status).toBe('signedIn');
  expect(settingsStore.getState().settings).toMatchObject({ userId: EMAIL, email: EMAIL });
});

test('signing in links the subscription to the account', async () => {
  const { accountStore, subscriptionStore } = await createTestStores({ plan: 'premium' });
  const refresh = jest.spyOn(subscriptionStore.getState(), 'refresh');
  await accountStore.getState().signIn(EMAIL, SIGN_IN_CODE);
  await refresh.mock.results[0]?.value;
  expect(mockApi.subscriberId).toBe(EMAIL);
});

test('a refused code leaves the user signed out', async () => {
  const { accountStore, sessionStore } = await createTestStores();
  await expect(accountStore.getState().signIn(EMAIL, '000000')).rejects.toMatchObject({ code: 'code_incorrect' });
  expect(sessionStore.getState().status).toBe('signedOut');
});

test('a token that the keychain kept from an earlier installation is ignored', async () => {
  const services = await createTestServices();
  await services.tokenStorage.write('earlier-token');
  expect((await createStores(services)).sessionStore.getState()).toMatchObject({ status: 'signedOut', token: null });
});

test('an unreadable keychain does not stop the launch', async () => {
  const services = await createTestServices({ signedIn: true });
  jest.spyOn(services.tokenStorage, 'read').mockRejectedValue(new Error('Keystore is locked'));
  expect((await createStores(services)).sessionStore.getState().status).toBe('expired');
});

test('a 401 expires the session and keeps the data', async () => {
  const stores = await createSignedInStores({ scenario: 'demo' });
  const snapshot = await readSnapshot(stores);
  mockApi.failureStatus = 401;
  await stores.backupStore.getState().uploadBackup();

  const relaunched = await createStores(stores.services);
  expect(relaunched.sessionStore.getState().status).toBe('expired');
  expect(await readSnapshot(relaunched)).toEqual(snapshot);
});

test('a 401 for an earlier token does not expire the current session', async () => {
  const { sessionStore } = await createSignedInStores();
  await sessionStore.getState().expireSession('earlier-token');
  expect(sessionStore.getState().status).toBe('signedIn');
});

test('signing out works offline and removes the token', async () => {
  const { accountStore, sessionStore, services } = await createSignedInStores();
  mockApi.isOffline = true;
  await accountStore.getState().signOut();
  expect(sessionStore.getState().status).toBe('signedOut');
  expect(await services.tokenStorage.read()).toBeNull();
});

test('deleting the account signs out and keeps the data on the device', async () => {
  const stores = await createSignedInStores({ scenario: 'demo' });
  const snapshot = await readSnapshot(stores);
  await stores.accountStore.getState().deleteAccount();
  expect(stores.sessionStore.getState().status).toBe('signedOut');
  expect(await readSnapshot(stores)).toEqual(snapshot);
});

test('a failed deletion keeps the session', async () => {
  const { accountStore, sessionStore } = await createSignedInStores();
  mockApi.failureStatus = 500;
  await expect(accountStore.getState().deleteAccount()).rejects.toMatchObject({ code: 'internal_error' });
  expect(sessionStore.getState().status).toBe('signedIn');
});
