import { findLatestMemo } from '@/database/memos';
import { AUTOSAVE_DELAY_MS, createMemoEditorStore } from '@/stores/memo-editor-store';
import { createTestStores } from '../support/test-services';

const MEMO = { id: 'memo', date: null, body: 'Saved text', isDraft: false };
const OVERLONG_BODY = 'あ'.repeat(10_001);

async function openEditor() {
  const stores = await createTestStores();
  const { database } = stores.databaseStore.getState();
  await stores.memoStore.getState().saveMemo({ id: MEMO.id, date: null, body: MEMO.body });
  const editorStore = createMemoEditorStore(MEMO, stores);
  const { setBody, flush } = editorStore.getState();
  return {
    ...stores,
    editorStore,
    setBody,
    flush,
    saveBody(body: string) {
      setBody(body);
      return flush();
    },
    readLatest: () => findLatestMemo(database, MEMO),
    readMemoRows: () => database.selectFrom('memos').select('body').execute(),
  };
}

afterEach(() => jest.useRealTimers());

test('saves during continuous typing', async () => {
  const { setBody, readLatest } = await openEditor();
  jest.useFakeTimers();
  setBody('a');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  setBody('ab');
  await jest.advanceTimersByTimeAsync(1);
  expect(await readLatest()).toMatchObject({ body: 'ab' });
});

test.each([
  ['line breaks, quotes and outer spaces', ' "勉強"\n\n\t\'😀\' \n'],
  ['10,000 emoji', '😀'.repeat(10_000)],
])('stores %s unchanged', async (_, body) => {
  const { saveBody, readMemoRows } = await openEditor();
  await saveBody(body);
  expect(await readMemoRows()).toEqual([{ body }]);
});

test('writes nothing when the text is unchanged', async () => {
  const { flush, databaseStore } = await openEditor();
  const { revisions } = databaseStore.getState();
  await flush();
  expect(databaseStore.getState().revisions).toBe(revisions);
});

test('keeps over-long text whole as a draft and leaves the memo', async () => {
  const { saveBody, readLatest, readMemoRows } = await openEditor();
  await saveBody(OVERLONG_BODY);
  expect(await readLatest()).toMatchObject({ body: OVERLONG_BODY, isDraft: true });
  expect(await readMemoRows()).toEqual([{ body: MEMO.body }]);
});

test('a draft becomes the memo once it fits', async () => {
  const { saveBody, readLatest } = await openEditor();
  await saveBody(OVERLONG_BODY);
  await saveBody(OVERLONG_BODY.slice(1));
  expect(await readLatest()).toMatchObject({ body: OVERLONG_BODY.slice(1), isDraft: false });
});

test('keeps text typed as the trial ends as a draft', async () => {
  const { setBody, flush, services, readLatest } = await openEditor();
  setBody('Last words');
  services.clock.setNow('2027-01-27T14:20');
  await flush();
  expect(await readLatest()).toMatchObject({ body: 'Last words', isDraft: true });
});

test('a draft from after the trial becomes the memo after a purchase', async () => {
  const { saveBody, flush, services, settingsStore, readMemoRows } = await openEditor();
  services.clock.setNow('2027-01-27T14:20');
  await saveBody('Last words');
  await settingsStore.getState().updateSettings({ premium: true, premiumExpiresAt: null });
  await flush();
  expect(await readMemoRows()).toEqual([{ body: 'Last words' }]);
});

test('a failed save is reported and keeps the text', async () => {
  const { saveBody, services, editorStore } = await openEditor();
  services.sqliteDriver.failWrites();
  expect(await saveBody('New text')).toBe(false);
  expect(editorStore.getState()).toMatchObject({ body: 'New text', hasSaveFailed: true });
});

test('a retry stores the text of a failed save', async () => {
  const { saveBody, flush, services, editorStore, readLatest } = await openEditor();
  services.sqliteDriver.failWrites();
  await saveBody('New text');
  services.sqliteDriver.allowWrites();
  await flush();
  expect(await readLatest()).toMatchObject({ body: 'New text' });
  expect(editorStore.getState().hasSaveFailed).toBe(false);
});

test('leading line breaks in a blank memo do not reload the editor', async () => {
  const { editorStore, saveBody, flush } = await openEditor();
  await saveBody('\n');
  await flush();
  expect(editorStore.getState()).toMatchObject({ body: '\n', reloadCount: 0 });
});

describe('when the stored text changes while the editor is open', () => {
  const EXTERNAL_MEMO = { id: MEMO.id, date: null, body: 'Restored text' };

  test('an editor without unsaved text loads it', async () => {
    const { editorStore, memoStore, flush } = await openEditor();
    await memoStore.getState().saveMemo(EXTERNAL_MEMO);
    await flush();
    expect(editorStore.getState()).toMatchObject({ body: EXTERNAL_MEMO.body, reloadCount: 1 });
  });

  test('saving keeps both texts', async () => {
    const { memoStore, saveBody, readMemoRows } = await openEditor();
    await memoStore.getState().saveMemo(EXTERNAL_MEMO);
    await saveBody('Typed text');
    expect(await readMemoRows()).toEqual([{ body: EXTERNAL_MEMO.body }, { body: 'Typed text' }]);
  });

  test('unsaved text survives the removal of the memo', async () => {
    const { memoStore, saveBody, readMemoRows } = await openEditor();
    await memoStore.getState().deleteMemo(MEMO);
    await saveBody('Typed text');
    expect(await readMemoRows()).toEqual([{ body: 'Typed text' }]);
  });
});
