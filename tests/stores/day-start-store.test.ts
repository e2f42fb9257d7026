import { listBlocks } from '@/database/blocks';
import { insertRows } from '@/database/insert-rows';
import { rebaseBlocks } from '@/domain/day-start';
import { RuleError } from '@/domain/rule-error';
import { createStores } from '@/stores/create-stores';
import { createTestStores } from '../support/test-services';

type TestStores = Awaited<ReturnType<typeof createTestStores>>;

const NIGHT_WORK = { startMin: 120, endMin: 180, categoryId: 'work', title: '"夜勤" \\ 😀', notifyOffset: 10 } as const;

const getDayStartHour = ({ clockStore }: Pick<TestStores, 'clockStore'>) => clockStore.getState().dayStartHour;

/** Everything that a day-start change rewrites. Block ids are left out, since rejoining a split block drops one. */
function readRebasedTables({ services }: TestStores) {
  const queries = [
    'SELECT date, startMin, endMin, categoryId, title, notifyOffset FROM blocks ORDER BY date, startMin',
    'SELECT * FROM templateBlocks ORDER BY templateId, startMin',
    'SELECT * FROM goalRevisions ORDER BY id, effectiveFrom',
    'SELECT dayStartHour FROM plannerState',
  ];
  return Promise.all(queries.map((query) => services.sqliteDriver.execute(query, [])));
}

test('a block at 02:00 moves to the end of the previous date with all its fields', async () => {
  const { dayStore, dayStartStore } = await createTestStores({ plan: 'premium' });
  await dayStore.getState().saveBlock({ date: '2027-01-13', content: NIGHT_WORK, replaced: [] });
  const [block] = dayStore.getState().blocksByDate['2027-01-13']!;
  await dayStartStore.getState().changeDayStart(5);

  expect(dayStore.getState().blocksByDate).toEqual({
    '2027-01-12': [{ ...block, date: '2027-01-12', startMin: 1260, endMin: 1320 }],
  });
});

test('the day start survives a relaunch', async () => {
  const { dayStartStore, services } = await createTestStores({ plan: 'premium' });
  await dayStartStore.getState().changeDayStart(5);
  expect(getDayStartHour(await createStores(services))).toBe(5);
});

test('a template block keeps its clock time', async () => {
  const { databaseStore, dayStartStore } = await createTestStores({ plan: 'premium' });
  const { database } = databaseStore.getState();
  await insertRows(database, 'templates', [{ id: 'night', name: 'Night', defaultTodos: '[]', createdAt: 0 }]);
  await insertRows(database, 'templateBlocks', [{ ...NIGHT_WORK, templateId: 'night' }]);
  await dayStartStore.getState().changeDayStart(5);

  const blocks = await database.selectFrom('templateBlocks').selectAll().where('templateId', '=', 'night').execute();
  expect(blocks).toMatchObject([{ startMin: 1260, endMin: 1320 }]);
});

test('past and deleted goal revisions keep their clock time', async () => {
  const { databaseStore, dayStartStore, goalStore } = await createTestStores({ plan: 'premium' });
  const goal = { id: 'goal', categoryId: 'work', type: 'endBy', days: 127, active: 1 } as const;
  await insertRows(databaseStore.getState().database, 'goalRevisions', [
    { ...goal, effectiveFrom: '2026-01-01', valueMin: 1440, deleted: 0 },
    { ...goal, effectiveFrom: '2026-06-01', valueMin: 60, deleted: 1 },
  ]);
  await dayStartStore.getState().changeDayStart(5);

  expect(goalStore.getState().revisions.map(({ valueMin }) => valueMin)).toEqual([1140, 1200]);
});

test('three months of data are the same after changing the day start and back', async () => {
  const stores = await createTestStores({ scenario: 'demo', plan: 'premium' });
  const before = await readRebasedTables(stores);
  await stores.dayStartStore.getState().changeDayStart(5);
  await stores.dayStartStore.getState().changeDayStart(0);
  expect(await readRebasedTables(stores)).toEqual(before);
});

test.each([
  [0, 5],
  [0, 23],
  [23, 0],
  [7, 13],
  [13, 12],
])('from hour %i to %i the stored blocks are the result of rebaseBlocks', async (fromHour, toHour) => {
  const { databaseStore, dayStartStore } = await createTestStores({
    scenario: 'crowded',
    plan: 'premium',
    dayStartHour: fromHour,
  });
  const listAllBlocks = () => listBlocks(databaseStore.getState().database, { from: '2000-01-01', to: '2100-01-01' });
  const expected = rebaseBlocks(await listAllBlocks(), { fromHour, toHour, createId: () => expect.any(String) });
  await dayStartStore.getState().changeDayStart(toHour);
  expect(await listAllBlocks()).toEqual(expected);
});

test('a failure after the blocks are rewritten changes nothing', async () => {
  const stores = await createTestStores({ scenario: 'demo', plan: 'premium' });
  const before = await readRebasedTables(stores);
  await stores.services.sqliteDriver.execute(
    `CREATE TRIGGER failInsert BEFORE INSERT ON templateBlocks BEGIN SELECT RAISE(ABORT, 'Disk full'); END`,
    [],
  );

  await expect(stores.dayStartStore.getState().changeDayStart(5)).rejects.toThrow('Disk full');
  expect(await readRebasedTables(stores)).toEqual(before);
});

test('a pending Undo is cleared', async () => {
  const { dayStartStore, toastStore } = await createTestStores({ plan: 'premium' });
  toastStore.getState().showToast({ message: 'Deleted', undo: jest.fn() });
  await dayStartStore.getState().changeDayStart(5);
  expect(toastStore.getState().toast).toBeNull();
});

test.each(['trial', 'free'] as const)('the %s plan cannot choose a custom day start', async (plan) => {
  const { dayStartStore } = await createTestStores({ plan });
  await expect(dayStartStore.getState().changeDayStart(5)).rejects.toEqual(new RuleError({ code: 'premiumRequired' }));
});

test('resetting to 0:00 is free', async () => {
  const stores = await createTestStores({ plan: 'free', dayStartHour: 5 });
  await stores.dayStartStore.getState().changeDayStart(0);
  expect(getDayStartHour(stores)).toBe(0);
});
