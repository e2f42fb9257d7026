import { useRef } from 'react';
import { useRunAction } from './use-run-action';

/** Like `useRunAction`, but ignores an action while another runs: a double tap would replace the first one's Undo. */
export function useExclusiveAction(): (action: () => Promise<void>) => void {
  const runAction = useRunAction();
  const isRunning = useRef(false);

  return (action) => {
    if (isRunning.current) return;
    isRunning.current = true;
    runAction(() => action().finally(() => (isRunning.current = false)));
  };
}
