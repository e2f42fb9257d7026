import { setupServer } from 'msw/native';
import type { Stores } from '@/stores/create-stores';
import { createTestStores, type TestOptions } from '../support/test-services';
import { createHandlers, createMockApiState, SIGN_IN_CODE } from './handlers';

export const EMAIL = 'user@example.com';

/** Serves the API for the tests of the calling file, with fresh state for each. An unknown request fails. */
export function setUpMockApi() {
  const state = createMockApiState();
  const server = setupServer(...createHandlers(state));

  beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
  afterAll(() => server.close());
  beforeEach(() => {
    server.resetHandlers();
    Object.assign(state, createMockApiState());
  });

  return Object.assign(state, {
    overrideHandlers: server.use.bind(server),
    listRequests: (route: string) => state.requests.filter((request) => request.route === route),
  });
}

/** Also waits until the subscription is linked. */
export async function signIn({ accountStore, subscriptionStore }: Stores, email = EMAIL) {
  await accountStore.getState().signIn(email, SIGN_IN_CODE);
  await subscriptionStore.getState().refresh();
}

export async function createSignedInStores(options?: TestOptions) {
  const stores = await createTestStores({ plan: 'premium', ...options });
  await signIn(stores);
  return stores;
}
