import { createStores, type Stores } from '@/stores/create-stores';
import { createTestStores } from '../support/test-services';

const listCategoryNames = ({ categoryStore }: Stores) => categoryStore.getState().categories.map(({ name }) => name);
const getInstalledAt = ({ settingsStore }: Stores) => settingsStore.getState().settings.installedAt;

async function listTemplateNames({ databaseStore }: Stores) {
  const query = databaseStore.getState().database.selectFrom('templates').select('name').orderBy('createdAt');
  return (await query.execute()).map(({ name }) => name);
}

/** Leaves the state of an app killed between the database commit and the settings write, and relaunches it. */
async function createInterruptedOnboarding() {
  const { services, onboardingStore } = await createTestStores({ scenario: 'first-launch' });
  jest.spyOn(services.settingsStorage, 'write').mockRejectedValueOnce(new Error('Disk full'));
  await expect(onboardingStore.getState().completeOnboarding('en')).rejects.toThrow('Disk full');
  return createStores(services);
}

test.each([
  [
    'en',
    ['Work', 'Study', 'Side project', 'Exercise', 'Meals', 'Sleep', 'Free time'],
    ['Workday', 'Study day', 'Day off'],
  ],
  ['ja', ['仕事', '勉強', '副業', '運動', '食事', '睡眠', '自由時間'], ['仕事の日', '勉強の日', '休みの日']],
] as const)('creates the starter data in "%s"', async (language, categoryNames, templateNames) => {
  const stores = await createTestStores({ scenario: 'first-launch' });
  await stores.onboardingStore.getState().completeOnboarding(language);

  expect(listCategoryNames(stores)).toEqual(categoryNames);
  expect(await listTemplateNames(stores)).toEqual(templateNames);
  expect(stores.presetStore.getState().presets).toHaveLength(5);
});

test('writes installedAt once', async () => {
  const stores = await createTestStores({ scenario: 'first-launch' });
  const firstCompletedAt = stores.services.clock.getNow().getTime();
  await stores.onboardingStore.getState().completeOnboarding('en');
  stores.services.clock.advanceMinutes(60);
  await stores.onboardingStore.getState().completeOnboarding('en');

  expect(getInstalledAt(stores)).toBe(firstCompletedAt);
});

test('a request to restore a backup is reported once', async () => {
  const { onboardingStore } = await createTestStores({ scenario: 'first-launch' });
  const { completeOnboarding, takeRestoreRequest } = onboardingStore.getState();
  await completeOnboarding('en', { requestsRestore: true });

  expect([takeRestoreRequest(), takeRestoreRequest()]).toEqual([true, false]);
});

test('a failed database write leaves the onboarding incomplete', async () => {
  const stores = await createTestStores({ scenario: 'first-launch' });
  stores.services.sqliteDriver.failWrites();

  await expect(stores.onboardingStore.getState().completeOnboarding('en')).rejects.toThrow();
  expect(getInstalledAt(stores)).toBeNull();
});

test('repeating an interrupted onboarding leaves one copy of the starter data', async () => {
  const stores = await createInterruptedOnboarding();
  await stores.onboardingStore.getState().completeOnboarding('en');

  expect(getInstalledAt(stores)).not.toBeNull();
  expect(await listTemplateNames(stores)).toEqual(['Workday', 'Study day', 'Day off']);
});

test('repeating an interrupted onboarding in another language replaces the starter data', async () => {
  const stores = await createInterruptedOnboarding();
  await stores.onboardingStore.getState().completeOnboarding('ja');

  expect(listCategoryNames(stores)[0]).toBe('仕事');
  expect(await listTemplateNames(stores)).toEqual(['仕事の日', '勉強の日', '休みの日']);
});

test('a planner in use is unchanged when lost settings bring the onboarding back', async () => {
  const stores = await createTestStores({ scenario: 'demo' });
  const templateNames = await listTemplateNames(stores);
  await stores.settingsStore.getState().updateSettings({ installedAt: null });
  await stores.onboardingStore.getState().completeOnboarding('ja');

  expect(listCategoryNames(stores)[0]).toBe('Work');
  expect(await listTemplateNames(stores)).toEqual(templateNames);
});
