import { useTranslation } from 'react-i18next';
import type { MemoKey } from '@/database/memos';
import { useStores } from '@/stores/stores-context';

/** Returns a function that deletes a memo and offers Undo in a toast. */
export function useDeleteMemo(): (key: MemoKey) => Promise<void> {
  const { t } = useTranslation();
  const { memoStore, toastStore } = useStores();

  return async (key) => {
    const undo = await memoStore.getState().deleteMemo(key);
    toastStore.getState().showToast({ message: t(key.date === null ? 'memo.memoDeleted' : 'memo.entryDeleted'), undo });
  };
}
