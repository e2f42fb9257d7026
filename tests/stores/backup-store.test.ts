import { http, HttpResponse } from 'msw';
import { createStores, type Stores } from '@/stores/create-stores';
import { readSnapshot } from '../fixtures/snapshots';
import { createErrorResponse } from '../msw/handlers';
import { createSignedInStores, EMAIL, setUpMockApi, signIn } from '../msw/mock-api';
import { createTestStores, TEST_API_URL } from '../support/test-services';

const mockApi = setUpMockApi();
const OTHER_EMAIL = 'other@example.com';

const getBackupState = ({ backupStore }: Stores) => backupStore.getState();
const getCloudSnapshot = (email = EMAIL) => mockApi.backups.get(email)?.snapshot;
const countUploads = () => mockApi.listRequests('PUT /backup').length;
const changeData = ({ dayStore }: Stores) => dayStore.getState().setMood('2020-01-01', 1);

async function createBackedUpStores() {
  const stores = await createSignedInStores({ scenario: 'one-week' });
  await getBackupState(stores).uploadBackup();
  return stores;
}

async function replaceBackupFromOtherDevice() {
  const stores = await createSignedInStores();
  await getBackupState(stores).checkCloudBackup();
  await getBackupState(stores).overwriteBackup();
  return getCloudSnapshot();
}

describe('upload', () => {
  test('stores the snapshot and its time', async () => {
    const stores = await createBackedUpStores();
    expect(getCloudSnapshot()).toEqual(await readSnapshot(stores));
    expect(stores.settingsStore.getState().settings.lastBackupAt).toBe(mockApi.backups.get(EMAIL)!.lastBackupAt);
  });

  test('needs premium', async () => {
    const stores = await createSignedInStores({ plan: 'free' });
    expect(await getBackupState(stores).uploadBackup()).toBe(false);
    expect(countUploads()).toBe(0);
  });

  test('links the subscription again when the server has lost it', async () => {
    const stores = await createSignedInStores();
    mockApi.subscriberId = null;
    expect(await getBackupState(stores).uploadBackup()).toBe(true);
  });

  test('succeeds after a lost response, with the newer data', async () => {
    const stores = await createSignedInStores();
    mockApi.dropsNextUploadResponse = true;
    expect(await getBackupState(stores).uploadBackup()).toBe(false);
    await changeData(stores);
    await getBackupState(await createStores(stores.services)).uploadBackupIfDue();
    expect(getCloudSnapshot()).toEqual(await readSnapshot(stores));
  });

  test('recreates a backup that the server no longer has', async () => {
    const stores = await createBackedUpStores();
    mockApi.backups.clear();
    expect(await getBackupState(stores).uploadBackup()).toBe(true);
  });
});

describe('automatic upload', () => {
  test('skips unchanged data without a request', async () => {
    const relaunched = await createStores((await createBackedUpStores()).services);
    mockApi.requests.length = 0;
    await getBackupState(relaunched).uploadBackupIfDue();
    expect(mockApi.requests).toEqual([]);
  });

  test('waits five minutes after the previous upload', async () => {
    const stores = await createBackedUpStores();
    await changeData(stores);
    stores.services.clock.advanceMinutes(4);
    await getBackupState(stores).uploadBackupIfDue();
    expect(countUploads()).toBe(1);
    stores.services.clock.advanceMinutes(1);
    await getBackupState(stores).uploadBackupIfDue();
    expect(countUploads()).toBe(2);
  });

  test.each([
    ['data', changeData],
    ['a preference', ({ settingsStore }: Stores) => settingsStore.getState().updateSettings({ use12h: true })],
  ])('sends a change to %s that was made just before the app was killed', async (_name, change) => {
    const stores = await createBackedUpStores();
    await change(stores);
    await getBackupState(await createStores(stores.services)).uploadBackupIfDue();
    expect(getCloudSnapshot()).toEqual(await readSnapshot(stores));
  });

  test('sends a change that was made during the previous upload', async () => {
    const stores = await createSignedInStores();
    mockApi.overrideHandlers(http.put(`${TEST_API_URL}/backup`, () => changeData(stores), { once: true }));
    await getBackupState(stores).uploadBackup();
    await getBackupState(await createStores(stores.services)).uploadBackupIfDue();
    expect(getCloudSnapshot()!.data.moods).toHaveLength(1);
  });

  test('retries a failure at the next launch', async () => {
    const stores = await createSignedInStores();
    mockApi.isOffline = true;
    await getBackupState(stores).uploadBackupIfDue();
    mockApi.isOffline = false;
    await getBackupState(await createStores(stores.services)).uploadBackupIfDue();
    expect(getCloudSnapshot()).toBeDefined();
  });

  test('uploads once when it is triggered twice', async () => {
    const { uploadBackupIfDue } = getBackupState(await createSignedInStores());
    await Promise.all([uploadBackupIfDue(), uploadBackupIfDue()]);
    expect(countUploads()).toBe(1);
  });

  test('skips while suspended', async () => {
    const stores = await createSignedInStores();
    getBackupState(stores).suspendAutomaticUploads();
    expect(await getBackupState(stores).uploadBackupIfDue()).toBe('skipped');
  });

  test('resumes after a suspension', async () => {
    const stores = await createSignedInStores();
    const resume = getBackupState(stores).suspendAutomaticUploads();
    resume();
    expect(await getBackupState(stores).uploadBackupIfDue()).toBe('attempted');
  });

  test('keeps its failure through the check that the account screen starts', async () => {
    const stores = await createSignedInStores();
    mockApi.overrideHandlers(http.put(`${TEST_API_URL}/backup`, () => createErrorResponse(413, 'payload_too_large')));
    await getBackupState(stores).uploadBackupIfDue();
    await getBackupState(stores).checkCloudBackup();
    expect(getBackupState(stores).failure).toMatchObject({ operation: 'upload', error: { code: 'payload_too_large' } });
  });

  test('makes no request while signed out', async () => {
    await getBackupState(await createTestStores({ plan: 'premium' })).uploadBackupIfDue();
    expect(mockApi.requests).toEqual([]);
  });

  test('does not send back what was just restored', async () => {
    await createBackedUpStores();
    const stores = await createSignedInStores();
    await getBackupState(stores).restoreBackup();
    expect(await getBackupState(await createStores(stores.services)).uploadBackupIfDue()).toBe('skipped');
  });
});

describe('conflicts', () => {
  test('reinstall, sign in, relaunch: the cloud copy is untouched', async () => {
    await createBackedUpStores();
    const stores = await createSignedInStores();
    await getBackupState(stores).checkCloudBackup();
    const relaunched = await createStores(stores.services);
    expect(await getBackupState(relaunched).uploadBackupIfDue()).toBe('needsUser');
    expect(getBackupState(relaunched).conflict).toBe('unseenBackup');
    expect(countUploads()).toBe(1);
  });

  test('a backup that another device replaced is not overwritten', async () => {
    const stores = await createBackedUpStores();
    const otherSnapshot = await replaceBackupFromOtherDevice();
    await getBackupState(stores).uploadBackup();
    expect(getBackupState(stores).conflict).toBe('changedBackup');
    expect(getCloudSnapshot()).toBe(otherSnapshot);
  });

  test('choosing this device replaces the backup and ends the conflict', async () => {
    const stores = await createBackedUpStores();
    await replaceBackupFromOtherDevice();
    await getBackupState(stores).uploadBackup();
    await getBackupState(stores).overwriteBackup();
    expect(getBackupState(stores).conflict).toBeNull();
    expect(getCloudSnapshot()).toEqual(await readSnapshot(stores));
  });

  test('choosing this device does not replace a backup that arrived after the choice was shown', async () => {
    await createBackedUpStores();
    const stores = await createSignedInStores({ scenario: 'demo' });
    await getBackupState(stores).checkCloudBackup();
    const otherSnapshot = await replaceBackupFromOtherDevice();
    expect(await getBackupState(stores).overwriteBackup()).toBe(false);
    expect(getCloudSnapshot()).toBe(otherSnapshot);
    expect(getBackupState(stores)).toMatchObject({ conflict: 'unseenBackup', cloudBackup: { blockCount: 0 } });
  });

  test("one account's data is not uploaded to another without a choice", async () => {
    const stores = await createBackedUpStores();
    await stores.accountStore.getState().signOut();
    await signIn(stores, OTHER_EMAIL);
    await getBackupState(stores).uploadBackupIfDue();
    await getBackupState(stores).uploadBackup();
    expect(getBackupState(stores).conflict).toBe('otherAccount');
    expect(getCloudSnapshot(OTHER_EMAIL)).toBeUndefined();
  });

  test('an upload that outlasts its session is not sent to the next account', async () => {
    const stores = await createSignedInStores();
    mockApi.overrideHandlers(http.get(`${TEST_API_URL}/backup/metadata`, () => signIn(stores, OTHER_EMAIL)));
    await getBackupState(stores).uploadBackup();
    expect(countUploads()).toBe(0);
  });

  test('signing in to the same account again needs no choice', async () => {
    const stores = await createBackedUpStores();
    await stores.accountStore.getState().signOut();
    await signIn(stores);
    expect(await getBackupState(stores).uploadBackup()).toBe(true);
  });
});

describe('restore', () => {
  test('needs no premium', async () => {
    const source = await createBackedUpStores();
    const stores = await createSignedInStores({ plan: 'free' });
    await getBackupState(stores).restoreBackup();
    expect(await readSnapshot(stores)).toEqual(await readSnapshot(source));
  });

  test('that is cancelled during the download changes nothing and is no failure', async () => {
    await createBackedUpStores();
    const stores = await createSignedInStores();
    const earlierSnapshot = await readSnapshot(stores);
    mockApi.overrideHandlers(http.get(`${TEST_API_URL}/backup`, () => getBackupState(stores).cancelRestore!()));
    expect(await getBackupState(stores).restoreBackup()).toBe(false);
    expect(getBackupState(stores).failure).toBeNull();
    expect(await readSnapshot(stores)).toEqual(earlierSnapshot);
  });

  test.each([
    ['truncated', '{"etag":"1","snapshot":{"formatVersion":1,"da', 'malformed_response'],
    ['invalid', '{"etag":"1","snapshot":{"formatVersion":1,"data":{"blocks":[]}}}', 'invalid'],
    ['newer', '{"etag":"1","snapshot":{"formatVersion":99,"data":{"blocks":[]}}}', 'newerFormat'],
  ])('of a snapshot that is %s changes nothing and names the cause', async (_name, body, code) => {
    const stores = await createSignedInStores({ scenario: 'one-week' });
    const earlierSnapshot = await readSnapshot(stores);
    mockApi.overrideHandlers(http.get(`${TEST_API_URL}/backup`, () => HttpResponse.text(body)));
    await getBackupState(stores).restoreBackup();
    expect(getBackupState(stores).failure).toMatchObject({ operation: 'restore', error: { code } });
    expect(await readSnapshot(stores)).toEqual(earlierSnapshot);
  });
});
