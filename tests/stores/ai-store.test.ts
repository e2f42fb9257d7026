import { findAiComment } from '@/database/ai-comments';
import type { AiSubject } from '@/domain/ai-comment';
import { getMonthRange, getWeekRange, getYearRange } from '@/domain/calendar-date';
import { getRecentRange } from '@/domain/report-period';
import type { Stores } from '@/stores/create-stores';
import { readDataVersion, restoreSnapshot } from '@/stores/local-snapshot';
import { loadSnapshotV1 } from '../fixtures/snapshots';
import { createSignedInStores, setUpMockApi } from '../msw/mock-api';
import type { TestOptions } from '../support/test-services';

const mockApi = setUpMockApi();
const TODAY = '2027-01-13';
const DAY: AiSubject = { kind: 'daily', range: { from: TODAY, to: TODAY }, goalId: '' };
const WEEK: AiSubject = { kind: 'weekly', range: getWeekRange(TODAY), goalId: '' };
const MONTH: AiSubject = { kind: 'monthly', range: getMonthRange(TODAY), goalId: '' };
const YEAR: AiSubject = { kind: 'yearly', range: getYearRange(TODAY), goalId: '' };

const getBottleneck = (goalId: string, today = TODAY): AiSubject => ({
  kind: 'bottleneck',
  range: getRecentRange(today),
  goalId,
});
const listGoalIds = ({ goalStore }: Stores) => [...new Set(goalStore.getState().revisions.map(({ id }) => id))];
const generateComment = ({ aiStore }: Stores, subject: AiSubject) => aiStore.getState().generateComment(subject, 'ja');
const findComment = ({ databaseStore }: Stores, subject: AiSubject) =>
  findAiComment(databaseStore.getState().database, subject);

async function createConsentingStores(options?: TestOptions) {
  const stores = await createSignedInStores({ scenario: 'demo', ...options });
  await stores.aiStore.getState().grantConsent(mockApi.aiProviderName);
  return stores;
}

/** Day start 05:00; Band for 2 h on 01-12; Study 09:00–12:05 on 01-13; a goal to end Study by 01:00. */
async function createFixtureStores() {
  const stores = await createConsentingStores({ scenario: 'empty' });
  const snapshot = loadSnapshotV1();
  snapshot.data.goalRevisions = [{ ...snapshot.data.goalRevisions[1]!, active: true, deleted: false }];
  await restoreSnapshot(stores, { userId: 'user', etag: '"1"', lastBackupAt: 1, snapshot });
  return stores;
}

describe('requests', () => {
  test('hold no title, memo or ToDo', async () => {
    const stores = await createConsentingStores();
    for (const [table, column] of Object.entries({ blocks: 'title', memos: 'body', todos: 'text', presets: 'title' })) {
      await stores.services.sqliteDriver.execute(`UPDATE ${table} SET ${column} = 'PRIVATE'`, []);
    }
    for (const subject of [DAY, WEEK, MONTH, YEAR, getBottleneck(listGoalIds(stores)[0]!)]) {
      await generateComment(stores, subject);
    }
    const bodies = mockApi.listRequests('POST /ai').map(({ text }) => text);
    expect(bodies).toHaveLength(5);
    expect(bodies.join()).not.toContain('PRIVATE');
  });

  test('cover every minute of 250 categories in 200 entries', async () => {
    const stores = await createConsentingStores({ scenario: 'empty' });
    const snapshot = loadSnapshotV1();
    const ids = Array.from({ length: 250 }, (_, index) => `category-${index}`);
    snapshot.data.categories.push(...ids.map((id) => ({ id, name: id, colorIndex: 0, archived: false, sortOrder: 0 })));
    snapshot.data.blocks = ids.map((id, index) => ({
      ...snapshot.data.blocks[0]!,
      id,
      categoryId: id,
      date: TODAY,
      startMin: index * 5,
      endMin: index * 5 + 5,
    }));
    await restoreSnapshot(stores, { userId: 'user', etag: '"1"', lastBackupAt: 1, snapshot });

    const { minutesByCategory } = await stores.aiStore.getState().readRequest(DAY);
    expect(minutesByCategory).toHaveLength(200);
    expect(minutesByCategory.reduce((total, { minutes }) => total + minutes, 0)).toBe(1440);
  });

  test('hold every one of 250 goals', async () => {
    const stores = await createConsentingStores({ scenario: 'empty' });
    const snapshot = loadSnapshotV1();
    const goal = { ...snapshot.data.goalRevisions[1]!, active: true, deleted: false };
    snapshot.data.goalRevisions = Array.from({ length: 250 }, (_, index) => ({ ...goal, id: `goal-${index}` }));
    await restoreSnapshot(stores, { userId: 'user', etag: '"1"', lastBackupAt: 1, snapshot });

    expect((await stores.aiStore.getState().readRequest(DAY)).goalResults).toHaveLength(250);
  });

  test('describe a day, with goal times on the clock', async () => {
    expect(await (await createFixtureStores()).aiStore.getState().readRequest(DAY)).toEqual({
      kind: 'daily',
      periodKey: TODAY,
      minutesByCategory: [
        { category: null, minutes: 1255, previousMinutes: 1320 },
        { category: '勉強', minutes: 185, previousMinutes: 0 },
        { category: 'Band', minutes: 0, previousMinutes: 120 },
      ],
      goalResults: [
        {
          category: '勉強',
          type: 'endBy',
          targetMinutes: 25 * 60,
          averageActualMinutes: 12 * 60 + 5,
          applicableCount: 1,
          metCount: 1,
        },
      ],
      mood: { badDayCount: 0, neutralDayCount: 0, goodDayCount: 0 },
    });
  });

  test('compare the met and the missed days of a bottleneck', async () => {
    const request = await (await createFixtureStores()).aiStore.getState().readRequest(getBottleneck('goal-1'));
    expect(request.minutesByCategory).toContainEqual({
      category: 'Band',
      minutes: 120,
      averageMinutesOnMetDays: 0,
      averageMinutesOnMissedDays: 120,
    });
    expect(request.goalResults).toMatchObject([{ missedCountByWeekday: [0, 1, 0, 0, 0, 0, 0] }]);
  });

  test.each([
    [WEEK, '2027-01-11', 3],
    [MONTH, '2027-01', 13],
    [YEAR, '2027', 13],
  ])('count a period in progress up to today (%#)', async (subject, periodKey, dayCount) => {
    const request = await (await createConsentingStores()).aiStore.getState().readRequest(subject);
    expect(request.periodKey).toBe(periodKey);
    expect(request.minutesByCategory.reduce((total, { minutes }) => total + minutes, 0)).toBe(dayCount * 1440);
  });

  test('name the language', async () => {
    await generateComment(await createConsentingStores(), DAY);
    expect(mockApi.listRequests('POST /ai')[0]!.headers.get('Accept-Language')).toBe('ja');
  });

  test('are not sent without consent', async () => {
    expect(await generateComment(await createSignedInStores(), DAY)).toBe('needsConsent');
    expect(mockApi.listRequests('POST /ai')).toEqual([]);
  });

  test('are not sent after consent is withdrawn', async () => {
    const stores = await createConsentingStores();
    await stores.settingsStore.getState().updateSettings({ hasAiConsent: false });
    expect(await generateComment(stores, DAY)).toBe('needsConsent');
    expect(mockApi.listRequests('POST /ai')).toEqual([]);
  });

  test('are not sent to another provider than the one agreed to', async () => {
    const stores = await createConsentingStores();
    mockApi.aiProviderName = 'Other Models';
    expect(await generateComment(stores, DAY)).toBe('needsConsent');
    expect(mockApi.listRequests('POST /ai')).toEqual([]);
  });

  test('are not sent without premium', async () => {
    await expect(generateComment(await createConsentingStores({ plan: 'trial' }), DAY)).rejects.toThrow('premium');
    expect(mockApi.listRequests('POST /ai')).toEqual([]);
  });
});

describe('cache', () => {
  test('separates a week from the day that starts it', async () => {
    const stores = await createConsentingStores();
    await generateComment(stores, WEEK);
    expect(await findComment(stores, WEEK)).toMatchObject({ text: 'Comment on 2027-01-11' });
    expect(await findComment(stores, { ...DAY, range: { from: '2027-01-11', to: '2027-01-11' } })).toBeNull();
  });

  test('separates goals', async () => {
    const stores = await createConsentingStores();
    const [firstId, secondId] = listGoalIds(stores);
    await generateComment(stores, getBottleneck(firstId!));
    expect(await findComment(stores, getBottleneck(secondId!))).toBeNull();
  });

  test('keeps only the latest analysis of a goal', async () => {
    const stores = await createConsentingStores();
    const goalId = listGoalIds(stores)[0]!;
    await generateComment(stores, getBottleneck(goalId, '2027-01-12'));
    await generateComment(stores, getBottleneck(goalId));
    expect(await stores.services.sqliteDriver.execute('SELECT periodKey FROM aiComments', [])).toEqual([
      { periodKey: TODAY },
    ]);
  });

  test('keeps the comment when regenerating fails', async () => {
    const stores = await createConsentingStores();
    await generateComment(stores, DAY);
    mockApi.failureStatus = 500;
    await expect(generateComment(stores, DAY)).rejects.toMatchObject({ code: 'internal_error' });
    expect(await findComment(stores, DAY)).not.toBeNull();
  });

  test('is not a change to back up', async () => {
    const stores = await createConsentingStores();
    const dataVersion = await readDataVersion(stores);
    await generateComment(stores, DAY);
    expect(await readDataVersion(stores)).toBe(dataVersion);
  });

  test('drops a reported comment', async () => {
    const stores = await createConsentingStores();
    await generateComment(stores, DAY);
    await stores.aiStore.getState().reportComment((await findComment(stores, DAY))!, 'offensive');
    expect(mockApi.listRequests('POST /ai/reports')).toHaveLength(1);
    expect(await findComment(stores, DAY)).toBeNull();
  });
});
