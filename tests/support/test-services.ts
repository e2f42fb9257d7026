import initSqlJs from 'sql.js';
import type { NotificationPermission } from '@/platform/notifier';
import { createStores } from '@/stores/create-stores';
import { loadScenario } from '../../dev/scenarios/load-scenario';
import { DEFAULT_NOW, scenarioOptionsSchema, type ScenarioParameters } from '../../dev/scenarios/scenario-options';
import { createFakeClock } from '../../dev/stand-ins/fake-clock';
import { createFakeServices } from '../../dev/stand-ins/fake-services';
import { createSqlJsDriver } from '../../dev/stand-ins/sql-js-driver';
import { createMemoryStorage } from '../../dev/stand-ins/text-storage';

export type TestOptions = ScenarioParameters & { now?: Date | string; permission?: NotificationPermission };

/** msw intercepts requests to this address. The `.test` domain never resolves. */
export const TEST_API_URL = 'https://api.hinowa.test';

/** Defaults to the `categories-only` scenario on the trial plan at `DEFAULT_NOW`. */
export async function createTestServices({
  now = DEFAULT_NOW,
  permission = 'granted',
  ...parameters
}: TestOptions = {}) {
  const options = scenarioOptionsSchema.parse({ scenario: 'categories-only', ...parameters });
  const { Database } = await initSqlJs();
  const services = createFakeServices({
    clock: createFakeClock(now),
    sqliteDriver: createSqlJsDriver(new Database()),
    createStorage: createMemoryStorage,
    deviceLanguage: options.language,
    permission,
    apiBaseUrl: TEST_API_URL,
  });
  await loadScenario(services, options);
  return services;
}

/** The stores follow `services.clock`. To simulate a relaunch, call `createStores(services)` on the same services. */
export async function createTestStores(options?: TestOptions) {
  const services = await createTestServices(options);
  const stores = await createStores(services);
  services.clock.subscribe(stores.clockStore.getState().handleClockEvent);
  return { ...stores, services };
}
