import type { Settings } from '@/domain/settings';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useStores } from '@/stores/stores-context';

/** Returns a function that saves `changes` outside a form, and shows a failure as a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const runAction = useRunAction();
  const { settingsStore } = useStores();
  return (changes) => runAction(() => settingsStore.getState().updateSettings(changes));
}
