import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { MEMO_TABLES } from '@/database/memos';
import { useConfirmDiscard } from '@/shared/ui/use-confirm';
import { sumRevisions } from '@/stores/database-store';
import type { MemoEditorStore } from '@/stores/memo-editor-store';
import { useStores } from '@/stores/stores-context';

/** Flushes when the app leaves the foreground, the screen closes, `hasAccess` changes or a memo is written. */
export function useAutosave(editorStore: MemoEditorStore, hasAccess: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { flush } = editorStore.getState();
  const revision = useStore(useStores().databaseStore, (state) => sumRevisions(state, MEMO_TABLES));
  const hasUnsavedText = useStore(editorStore, ({ body, storedBody }) => body !== storedBody);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void flush());
    return () => subscription.remove();
  }, [flush]);

  useEffect(() => void flush(), [flush, hasAccess, revision]);

  async function leaveScreen(action: NavigationAction): Promise<void> {
    if ((await flush()) || (await confirmDiscard())) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedText, ({ data }) => void leaveScreen(data.action));
}
