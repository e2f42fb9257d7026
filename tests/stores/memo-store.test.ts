import { listMemos } from '@/database/memos';
import { createTestStores, type TestOptions } from '../support/test-services';

const ENTRY = { id: 'entry', date: '2027-01-13', body: 'First' };

async function openMemos(options?: TestOptions) {
  const stores = await createTestStores(options);
  const { database } = stores.databaseStore.getState();
  return {
    ...stores.memoStore.getState(),
    listJournal: () => listMemos(database, { kind: 'journal' }, 100),
    listFreeMemos: () => listMemos(database, { kind: 'free' }, 100),
  };
}

test('a date has one journal entry', async () => {
  const { saveMemo, listJournal } = await openMemos();
  await saveMemo(ENTRY);
  await saveMemo({ ...ENTRY, id: 'other', body: 'Second' });
  expect(await listJournal()).toMatchObject([{ body: 'Second' }]);
});

test('free memos do not replace each other', async () => {
  const { saveMemo, listFreeMemos } = await openMemos();
  await saveMemo({ id: 'a', date: null, body: 'A' });
  await saveMemo({ id: 'b', date: null, body: 'B' });
  expect(await listFreeMemos()).toHaveLength(2);
});

test('a blank body removes the memo', async () => {
  const { saveMemo, listJournal } = await openMemos();
  await saveMemo(ENTRY);
  await saveMemo({ ...ENTRY, body: ' \n' });
  expect(await listJournal()).toEqual([]);
});

test('refuses 10,001 code points', async () => {
  const { saveMemo } = await openMemos();
  await expect(saveMemo({ ...ENTRY, body: 'あ'.repeat(10_001) })).rejects.toMatchObject({
    violation: { code: 'textTooLong', maxLength: 10_000 },
  });
});

test('the list shows a draft in place of its memo', async () => {
  const { saveMemo, saveDraft, listJournal } = await openMemos();
  await saveMemo(ENTRY);
  await saveDraft({ ...ENTRY, body: 'Longer' });
  expect(await listJournal()).toMatchObject([{ body: 'Longer', isDraft: true }]);
});

test('Undo restores a deleted memo with its draft', async () => {
  const { saveMemo, saveDraft, deleteMemo, listJournal } = await openMemos();
  await saveMemo(ENTRY);
  await saveDraft({ ...ENTRY, body: 'Longer' });
  const expected = await listJournal();
  const undo = await deleteMemo(ENTRY);
  expect(await listJournal()).toEqual([]);
  await undo();
  expect(await listJournal()).toEqual(expected);
});

test('Undo keeps both texts when the date has a new entry', async () => {
  const { saveMemo, deleteMemo, listJournal, listFreeMemos } = await openMemos();
  await saveMemo(ENTRY);
  const undo = await deleteMemo(ENTRY);
  await saveMemo({ ...ENTRY, id: 'other', body: 'Second' });
  await undo();
  expect(await listJournal()).toMatchObject([{ body: 'Second' }]);
  expect(await listFreeMemos()).toMatchObject([{ body: 'First' }]);
});

test.each(['saveMemo', 'deleteMemo'] as const)('%s is refused after the trial', async (action) => {
  const actions = await openMemos({ plan: 'free' });
  await expect(actions[action](ENTRY)).rejects.toMatchObject({ violation: { code: 'premiumRequired' } });
});
