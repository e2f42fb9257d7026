import { deleteMemoRow, listMemos, writeMemo } from '@/database/memos';
import type { Database } from '@/database/schema';
import { findExcerpt, parseSearchQuery } from '@/domain/text-search';
import { createTestStores } from '../support/test-services';

describe('search', () => {
  let database: Database;
  beforeAll(async () => {
    database = (await createTestStores()).databaseStore.getState().database;
  });

  async function isFound(query: string, body: string) {
    const memo = { id: 'memo', date: null, body, updatedAt: 0 };
    await writeMemo(database, 'memos', memo);
    const results = await listMemos(database, { kind: 'search', terms: parseSearchQuery(query) }, 10);
    await deleteMemoRow(database, 'memos', memo);
    return results.length === 1;
  }

  test.each([
    ['COFFEE', 'Buy coffee'],
    ['été', 'ÉTÉ'],
    ['ＡＢＣ１', 'abc1'],
    ['abc1', 'ＡＢＣ１'],
    ['こーひー', 'コーヒー豆'],
    ['ガイド', 'がいど'],
    ['がいど', 'ｶﾞｲﾄﾞ'],
    ['ｶﾞｲﾄﾞ', 'ガイド'],
    ['㈱', '㈱日の輪'],
    ['😀', 'Good 😀'],
    ['beans\u3000buy', 'Buy\ncoffee beans'],
  ])('%s finds and highlights %j', async (query, body) => {
    expect(await isFound(query, body)).toBe(true);
    expect(findExcerpt(body, parseSearchQuery(query))).not.toBeNull();
  });

  test('every term must occur', async () => {
    expect(await isFound('coffee tea', 'Buy coffee')).toBe(false);
  });

  test.each([...`%_*?[]^-\\'".($＾］－`])('%s is text', async (character) => {
    expect(await isFound(`a${character}z`, `a${character}z`)).toBe(true);
    expect(await isFound(`a${character}z`, 'abz az a字z')).toBe(false);
  });

  test('accepts the longest query', async () => {
    expect(await isFound('ガ'.repeat(100), 'ｶﾞ'.repeat(100))).toBe(true);
  });
});

test('the journal lists the newest dates first, with their moods', async () => {
  const { databaseStore, dayStore } = await createTestStores();
  const { database } = databaseStore.getState();
  for (const [updatedAt, date] of ['2027-01-12', '2027-01-10', '2027-01-11'].entries()) {
    await writeMemo(database, 'memos', { id: date, date, body: 'Text', updatedAt });
  }
  await dayStore.getState().setMood('2027-01-11', 3);
  expect(await listMemos(database, { kind: 'journal' }, 2)).toMatchObject([
    { date: '2027-01-12', mood: null },
    { date: '2027-01-11', mood: 3 },
  ]);
});
