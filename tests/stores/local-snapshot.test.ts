import { readStoredData } from '@/database/snapshot';
import { createStores, type Stores } from '@/stores/create-stores';
import { buildSnapshot, restoreSnapshot } from '@/stores/local-snapshot';
import { loadSnapshotV1, readSnapshot } from '../fixtures/snapshots';
import { createTestStores } from '../support/test-services';

function restore(stores: Stores, snapshot: unknown = loadSnapshotV1()) {
  return restoreSnapshot(stores, { userId: 'user', etag: '"1"', lastBackupAt: 1, snapshot });
}

test('the version 1 fixture replaces all data, and its text and order are unchanged', async () => {
  const stores = await createTestStores({ scenario: 'demo' });
  await restore(stores);
  expect((await readSnapshot(stores)).data).toMatchObject(loadSnapshotV1().data);
});

test.each(['demo', 'crowded', 'one-year'] as const)('the %s scenario survives a round trip', async (scenario) => {
  const source = await createTestStores({ scenario });
  const target = await createTestStores();
  await restore(target, await readSnapshot(source));
  for (const query of ['SELECT * FROM blocks', 'SELECT * FROM memos', 'SELECT * FROM todos', 'SELECT * FROM moods']) {
    const [expected, actual] = [source, target].map(({ services }) => services.sqliteDriver.execute(query, []));
    expect(await actual).toEqual(await expected);
  }
});

test('a restore removes tables of many batches completely', async () => {
  const stores = await createTestStores({ scenario: 'one-year' });
  await restore(stores);
  expect((await readSnapshot(stores)).data).toMatchObject(loadSnapshotV1().data);
});

test('a restore refreshes the stores', async () => {
  const stores = await createTestStores({ scenario: 'demo' });
  await restore(stores);
  expect(stores.clockStore.getState().dayStartHour).toBe(5);
  expect(stores.categoryStore.getState().categories.map(({ id }) => id)).toEqual(['study', 'band']);
});

test('a restore withdraws the offer to undo', async () => {
  const stores = await createTestStores();
  stores.toastStore.getState().showToast({ message: 'Deleted', undo: async () => {} });
  await restore(stores);
  expect(stores.toastStore.getState().toast).toBeNull();
});

test('a restore keeps the plan and the account of this device', async () => {
  const stores = await createTestStores({ plan: 'premium', signedIn: true });
  await restore(stores);
  expect(stores.settingsStore.getState().settings).toMatchObject({ premium: true, userId: 'sample-user' });
});

test.each([
  [1000, 2000, 1000],
  [2000, 1000, 1000],
  [1000, null, 1000],
])('installedAt %j on the device and %j in the backup restores as %j', async (deviceValue, backupValue, expected) => {
  const stores = await createTestStores();
  await stores.settingsStore.getState().updateSettings({ installedAt: deviceValue });
  const snapshot = loadSnapshotV1();
  snapshot.data.settings.installedAt = backupValue;
  await restore(stores, snapshot);
  expect(stores.settingsStore.getState().settings.installedAt).toBe(expected);
});

test('a restore that fails at any write leaves the earlier data whole', async () => {
  const stores = await createTestStores({ scenario: 'demo' });
  const earlierSnapshot = await readSnapshot(stores);
  let successCount = 0;
  for (; ; successCount += 1) {
    stores.services.sqliteDriver.failWrites(successCount);
    const error = await restore(stores).catch((reason: unknown) => reason);
    stores.services.sqliteDriver.allowWrites();
    if (!error) break;
    expect(await readSnapshot(await createStores(stores.services))).toEqual(earlierSnapshot);
  }
  expect(successCount).toBeGreaterThan(24);
});

test('settings that could not be stored after the commit are applied at the next launch', async () => {
  const stores = await createTestStores();
  jest.spyOn(stores.services.settingsStorage, 'write').mockRejectedValueOnce(new Error('Disk is full'));
  await restore(stores);
  expect(stores.settingsStore.getState().settings.language).toBe('en');
  expect((await createStores(stores.services)).settingsStore.getState().settings.language).toBe('ja');
});

test('restored settings are applied only once', async () => {
  const stores = await createTestStores();
  await restore(stores);
  await stores.settingsStore.getState().updateSettings({ language: 'en' });
  expect((await createStores(stores.services)).settingsStore.getState().settings.language).toBe('en');
});

test('a snapshot carries no account or premium state', async () => {
  const { json } = await buildSnapshot(await createTestStores({ plan: 'premium', signedIn: true }));
  expect(json).not.toMatch(/sample-token|sample-user|userId|premium|email|backupLink|hasAiConsent|rowid/);
});

test('data that a restore would refuse is not built into a snapshot', async () => {
  const stores = await createTestStores();
  await stores.services.sqliteDriver.execute(`INSERT INTO moods VALUES ('2027-02-30', 1)`, []);
  await expect(buildSnapshot(stores)).rejects.toMatchObject({ code: 'invalid' });
});

test('a write during the read gives the state after it, not a mixture', async () => {
  const { databaseStore } = await createTestStores({ scenario: 'one-year' });
  const { database, write } = databaseStore.getState();
  const deleteBlocks = () =>
    write(['blocks'], async (transaction) => void (await transaction.deleteFrom('blocks').execute()));
  const yieldToUi = jest.fn(async () => {}).mockImplementationOnce(deleteBlocks);
  expect((await readStoredData(database, yieldToUi)).blocks).toEqual([]);
});
