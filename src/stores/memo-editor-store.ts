import { createStore, type StoreApi } from 'zustand/vanilla';
import { findLatestMemo } from '@/database/memos';
import { isMemoTooLong, type LatestMemo } from '@/domain/memo';
import { createId } from './create-id';
import type { MemoStore } from './memo-store';
import { hasFeatureAccess, type StoreDependencies } from './store-dependencies';

/** The longest time that typed text stays unsaved. */
export const AUTOSAVE_DELAY_MS = 500;

export type MemoEditorState = {
  body: string;
  /** The text that the database has, as the memo or as its draft. */
  storedBody: string;
  isDraft: boolean;
  hasSaveFailed: boolean;
  /** Grows when `body` is replaced by a text that Undo or a restore stored. */
  reloadCount: number;
  /** Saves within `AUTOSAVE_DELAY_MS`, however long the typing goes on. */
  setBody(body: string): void;
  /**
   * Saves now, turns a draft into the memo if it can, and loads an external change. Resolves to whether the database
   * has the text.
   */
  flush(): Promise<boolean>;
};

export type MemoEditorStore = StoreApi<MemoEditorState>;

/** The state of one open memo. */
export function createMemoEditorStore(
  { id, date, body: initialBody, isDraft: isInitiallyDraft }: Omit<LatestMemo, 'updatedAt'>,
  stores: StoreDependencies & { memoStore: MemoStore },
): MemoEditorStore {
  const { saveMemo, saveDraft } = stores.memoStore.getState();
  const { database } = stores.databaseStore.getState();
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let lastSave = Promise.resolve(true);

  function needsDraft(body: string): boolean {
    return isMemoTooLong(body) || !hasFeatureAccess('memo', stores);
  }

  /** Undo or a restore can replace the stored text. If there is unsaved text too, the stored one becomes a free memo. */
  async function mergeExternalChange(): Promise<void> {
    const latest = (await findLatestMemo(database, { id, date })) ?? { body: '', isDraft: false };
    const { body, storedBody, reloadCount } = store.getState();
    // A blank text has no row.
    if (latest.body.trim() === storedBody.trim()) return;
    if (body === storedBody) {
      store.setState({
        body: latest.body,
        storedBody: latest.body,
        isDraft: latest.isDraft,
        reloadCount: reloadCount + 1,
      });
      return;
    }
    await (needsDraft(latest.body) ? saveDraft : saveMemo)({ id: createId(), date: null, body: latest.body });
    store.setState({ storedBody: latest.body });
  }

  async function saveBody(): Promise<void> {
    const { body, storedBody, isDraft: wasDraft } = store.getState();
    const isDraft = needsDraft(body);
    if (body === storedBody && (isDraft || !wasDraft)) return;
    await (isDraft ? saveDraft : saveMemo)({ id, date, body });
    store.setState({ storedBody: body, isDraft });
  }

  async function syncBody(): Promise<boolean> {
    try {
      await mergeExternalChange();
      await saveBody();
      store.setState({ hasSaveFailed: false });
      return true;
    } catch {
      store.setState({ hasSaveFailed: true });
      const { body, storedBody } = store.getState();
      return body === storedBody;
    }
  }

  const store = createStore<MemoEditorState>((set, get) => ({
    body: initialBody,
    storedBody: initialBody,
    isDraft: isInitiallyDraft,
    hasSaveFailed: false,
    reloadCount: 0,

    setBody(body) {
      set({ body });
      autosaveTimer ??= setTimeout(get().flush, AUTOSAVE_DELAY_MS);
    },

    flush() {
      clearTimeout(autosaveTimer);
      autosaveTimer = undefined;
      lastSave = lastSave.then(syncBody);
      return lastSave;
    },
  }));
  return store;
}
