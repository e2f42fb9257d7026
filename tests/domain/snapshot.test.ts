import { BATCH_SIZE } from '@/domain/batches';
import { parseSnapshot, serializeSnapshot } from '@/domain/snapshot';
import { SNAPSHOT_FORMAT_VERSION, type SnapshotData } from '@/domain/snapshot-schema';
import { loadSnapshotV1 } from '../fixtures/snapshots';

const skipYield = async () => {};

function createSnapshotWithMemos(memoCount: number) {
  const snapshot = loadSnapshotV1();
  snapshot.data.memos = Array.from({ length: memoCount }, (_, index) => ({
    id: `memo-${index}`,
    date: null,
    body: '"],\n\0\ud83d',
    updatedAt: index,
  }));
  return snapshot;
}

describe('parseSnapshot', () => {
  test('accepts the version 1 fixture', async () => {
    expect((await parseSnapshot(loadSnapshotV1(), skipYield)).data).toMatchObject(loadSnapshotV1().data);
  });

  test('drops account settings, so that a backup cannot grant premium', async () => {
    const snapshot = loadSnapshotV1();
    Object.assign(snapshot.data.settings, { premium: true });
    expect((await parseSnapshot(snapshot, skipYield)).data.settings).not.toHaveProperty('premium');
  });

  test('reports a newer format whatever its shape', async () => {
    const snapshot = { formatVersion: SNAPSHOT_FORMAT_VERSION + 1, data: 'compressed' };
    await expect(parseSnapshot(snapshot, skipYield)).rejects.toMatchObject({ code: 'newerFormat' });
  });

  test.each([[null], ['text'], [{}], [{ formatVersion: 1 }], [{ formatVersion: 1, data: {} }]])(
    'refuses %j',
    async (value) => {
      await expect(parseSnapshot(value, skipYield)).rejects.toMatchObject({ code: 'invalid' });
    },
  );

  test.each<[string, (data: SnapshotData) => unknown]>([
    ['a missing table', (data) => Reflect.deleteProperty(data, 'memos')],
    ['a date that does not exist', (data) => (data.blocks[0]!.date = '2027-02-30')],
    ['a block past the end of the day', (data) => (data.blocks[0]!.endMin = 1445)],
    ['a block of no length', (data) => (data.blocks[2]!.endMin = 420)],
    ['overlapping blocks', (data) => (data.blocks[2]!.startMin = 415)],
    ['overlapping template blocks', (data) => data.templateBlocks.push({ ...data.templateBlocks[0]!, startMin: 300 })],
    ['a duplicate id', (data) => (data.blocks[0]!.id = 'block-2')],
    ['two journal entries on one date', (data) => (data.memos[1]!.date = '2027-01-12')],
    ['a block of an unknown category', (data) => (data.blocks[0]!.categoryId = 'unknown')],
    ['a goal of an unknown category', (data) => (data.goalRevisions[0]!.categoryId = 'unknown')],
    ['a use of an unknown template', (data) => (data.templateUses[0]!.templateId = 'unknown')],
    ['a ToDo of an unknown group', (data) => (data.todos[0]!.groupId = 'unknown')],
    ['no active category', (data) => (data.categories[0]!.archived = true)],
    ['a day start of 24', (data) => (data.dayStartHour = 24)],
    ['an invalid color setting', (data) => (data.settings.customBg = 'red')],
  ])('refuses %s', async (_name, corrupt) => {
    const snapshot = loadSnapshotV1();
    corrupt(snapshot.data);
    await expect(parseSnapshot(snapshot, skipYield)).rejects.toMatchObject({ code: 'invalid' });
  });

  test('offers to yield after every batch', async () => {
    const yieldToUi = jest.fn(skipYield);
    await parseSnapshot(createSnapshotWithMemos(BATCH_SIZE * 50), yieldToUi);
    expect(yieldToUi.mock.calls.length).toBeGreaterThanOrEqual(100);
  });
});

test.each([0, 1, BATCH_SIZE, BATCH_SIZE + 1])('serializeSnapshot equals JSON.stringify for %i memos', async (count) => {
  const snapshot = createSnapshotWithMemos(count);
  expect(await serializeSnapshot(snapshot, skipYield)).toBe(JSON.stringify(snapshot));
});
