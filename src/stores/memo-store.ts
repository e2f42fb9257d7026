import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteMemoRow, findLatestMemo, MEMO_TABLES, writeMemo, type MemoKey } from '@/database/memos';
import { isMemoTooLong, type MemoContent } from '@/domain/memo';
import { RuleError } from '@/domain/rule-error';
import { MAX_MEMO_LENGTH } from '@/domain/text';
import { assertFeatureAccess, type StoreDependencies } from './store-dependencies';
import type { Undo } from './toast-store';

export type MemoState = {
  /** Replaces the memo and its draft. A blank `body` removes them. */
  saveMemo(content: MemoContent): Promise<void>;
  /** Keeps text that `saveMemo` refuses, over the length limit or after the trial. The memo itself does not change. */
  saveDraft(content: MemoContent): Promise<void>;
  deleteMemo(key: MemoKey): Promise<Undo>;
};

export type MemoStore = StoreApi<MemoState>;

export async function createMemoStore(dependencies: StoreDependencies): Promise<MemoStore> {
  const { write } = dependencies.databaseStore.getState();
  const getTimestamp = (): number => dependencies.services.clock.getNow().getTime();

  return createStore<MemoState>(() => ({
    async saveMemo(content) {
      assertFeatureAccess('memo', dependencies);
      if (isMemoTooLong(content.body)) throw new RuleError({ code: 'textTooLong', maxLength: MAX_MEMO_LENGTH });
      await write(MEMO_TABLES, async (transaction) => {
        await deleteMemoRow(transaction, 'memoDrafts', content);
        if (content.body.trim() === '') await deleteMemoRow(transaction, 'memos', content);
        else await writeMemo(transaction, 'memos', { ...content, updatedAt: getTimestamp() });
      });
    },

    saveDraft: (content) =>
      write(['memoDrafts'], async (transaction) => {
        if (content.body.trim() === '') await deleteMemoRow(transaction, 'memoDrafts', content);
        else await writeMemo(transaction, 'memoDrafts', { ...content, updatedAt: getTimestamp() });
      }),

    async deleteMemo(key) {
      assertFeatureAccess('memo', dependencies);
      const { memo, draft } = await write(MEMO_TABLES, async (transaction) => ({
        memo: await deleteMemoRow(transaction, 'memos', key),
        draft: await deleteMemoRow(transaction, 'memoDrafts', key),
      }));

      return () =>
        write(MEMO_TABLES, async (transaction) => {
          // The date may have a new entry by now. Both texts are kept: the deleted one returns as a free memo.
          const newEntry = await findLatestMemo(transaction, key);
          const date = newEntry ? null : key.date;
          if (memo) await writeMemo(transaction, 'memos', { ...memo, date });
          if (draft) await writeMemo(transaction, 'memoDrafts', { ...draft, date });
        });
    },
  }));
}
