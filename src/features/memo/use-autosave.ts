import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useConfirmDiscard } from '@/shared/ui/use-confirm';
import type { MemoEditorStore } from '@/stores/memo-editor-store';

/** Saves at once when the app leaves the foreground, the screen closes or `hasAccess` changes. */
export function useAutosave(editorStore: MemoEditorStore, hasAccess: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { flush } = editorStore.getState();
  const hasUnsavedText = useStore(editorStore, ({ body, storedBody }) => body !== storedBody);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void flush());
    return () => subscription.remove();
  }, [flush]);

  useEffect(() => void flush(), [flush, hasAccess]);

  async function leaveScreen(action: NavigationAction): Promise<void> {
    if ((await flush()) || (await confirmDiscard())) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedText, ({ data }) => void leaveScreen(data.action));
}
