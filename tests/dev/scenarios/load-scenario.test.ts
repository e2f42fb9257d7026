import { listBlocks } from '@/database/blocks';
import { readStreak } from '@/database/streak';
import { findOverlappingBlock } from '@/domain/block';
import { createTestServices, createTestStores } from '../../support/test-services';

test('ten-years has 43,800 blocks, 20 goals, 2,000 ToDos and 3,650 memos', async () => {
  const { sqliteDriver } = await createTestServices({ scenario: 'ten-years' });
  const counts = ['blocks', 'goalRevisions', 'todos', 'memos'].map(
    (table) => `(SELECT count(*) FROM ${table}) AS ${table}`,
  );

  expect(await sqliteDriver.execute(`SELECT ${counts.join()}`, [])).toEqual([
    { blocks: 43_800, goalRevisions: 20, todos: 2000, memos: 3650 },
  ]);
});

test('demo has a streak of 12 days', async () => {
  const { database } = (await createTestStores({ scenario: 'demo' })).databaseStore.getState();

  expect(await readStreak(database, '2027-01-13')).toBe(12);
});

describe.each(['demo', 'crowded', 'one-week'] as const)('%s', (scenario) => {
  test.each([0, 5, 20])('has no overlapping blocks with dayStartHour %i', async (dayStartHour) => {
    const { database } = (await createTestStores({ scenario, dayStartHour })).databaseStore.getState();
    const blocks = await listBlocks(database, { from: '2026-01-01', to: '2027-12-31' });

    expect(blocks.length).toBeGreaterThan(0);
    expect(blocks.filter((block) => findOverlappingBlock(block, blocks))).toEqual([]);
  });
});
