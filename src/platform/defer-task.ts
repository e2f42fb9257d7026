import { AppState } from 'react-native';

/**
 * Runs `task` once, after `delayMilliseconds`. Timers do not run in the background, so `task` runs at once, with
 * `isInBackground` true, when the app has left or leaves the foreground. Returns the cancel function.
 */
export function deferTask(task: (isInBackground: boolean) => void, delayMilliseconds: number): () => void {
  const timer = setTimeout(() => runTask(false), delayMilliseconds);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') runTask(true);
  });

  function cancelTask(): void {
    clearTimeout(timer);
    appStateSubscription.remove();
  }

  function runTask(isInBackground: boolean): void {
    cancelTask();
    task(isInBackground);
  }

  if (AppState.currentState === 'background') runTask(true);
  return cancelTask;
}
