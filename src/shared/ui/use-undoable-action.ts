import { useStores } from '@/stores/stores-context';
import type { Undo } from '@/stores/toast-store';
import { useExclusiveAction } from './use-exclusive-action';

/** Returns a function that runs `action`, then shows `message` in a toast that offers to undo it. */
export function useUndoableAction(): (message: string, action: () => Promise<Undo>) => void {
  const { toastStore } = useStores();
  const runAction = useExclusiveAction();
  return (message, action) => runAction(async () => toastStore.getState().showToast({ message, undo: await action() }));
}
