import { BackHandler } from 'react-native';

type BackListener = () => boolean | null | undefined;

/** Lets the Escape key stand in for Android's back button, which react-native-web does not implement. */
export function simulateBackButton(): void {
  const listeners = new Set<BackListener>();

  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener as BackListener);
    return { remove: () => listeners.delete(listener as BackListener) };
  };
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') [...listeners].reverse().some((listener) => listener());
  });
}
