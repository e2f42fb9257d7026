import { createStore, type StoreApi } from 'zustand/vanilla';
import { isMemoTooLong, type LatestMemo } from '@/domain/memo';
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
  /** Saves within `AUTOSAVE_DELAY_MS`, however long the typing goes on. */
  setBody(body: string): void;
  /** Saves now, and turns a draft into the memo if it can. Resolves to whether the database has the text. */
  flush(): Promise<boolean>;
};

export type MemoEditorStore = StoreApi<MemoEditorState>;

/** The state of one open memo. */
export function createMemoEditorStore(
  { id, date, body: initialBody, isDraft: isInitiallyDraft }: Omit<LatestMemo, 'updatedAt'>,
  stores: StoreDependencies & { memoStore: MemoStore },
): MemoEditorStore {
  const { saveMemo, saveDraft } = stores.memoStore.getState();
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let lastSave = Promise.resolve(true);

  async function saveBody(): Promise<boolean> {
    const { body, storedBody, isDraft: wasDraft } = store.getState();
    const isDraft = isMemoTooLong(body) || !hasFeatureAccess('memo', stores);
    const isStored = body === storedBody;
    try {
      if (!isStored || (wasDraft && !isDraft)) {
        await (isDraft ? saveDraft : saveMemo)({ id, date, body });
        store.setState({ storedBody: body, isDraft });
      }
      store.setState({ hasSaveFailed: false });
      return true;
    } catch {
      store.setState({ hasSaveFailed: true });
      return isStored;
    }
  }

  const store = createStore<MemoEditorState>((set, get) => ({
    body: initialBody,
    storedBody: initialBody,
    isDraft: isInitiallyDraft,
    hasSaveFailed: false,

    setBody(body) {
      set({ body });
      autosaveTimer ??= setTimeout(get().flush, AUTOSAVE_DELAY_MS);
    },

    flush() {
      clearTimeout(autosaveTimer);
      autosaveTimer = undefined;
      lastSave = lastSave.then(saveBody);
      return lastSave;
    },
  }));
  return store;
}
