import { useStores } from '@/stores/stores-context';
import type { Undo } from '@/stores/toast-store';
import { useExclusiveAction } from './use-exclusive-action';

/** Returns a function that runs `action`, then shows `message` in a toast that offers to undo it. It ignores a double tap. */
export function useUndoableAction(): (message: string, action: () => Promise<Undo>) => void {
  const { toastStore } = useStores();
  const runExclusively = useExclusiveAction();
  return (message, action) =>
    runExclusively(async () => toastStore.getState().showToast({ message, undo: await action() }));
}
