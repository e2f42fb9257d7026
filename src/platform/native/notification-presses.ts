import notifee, { EventType, type Event } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const LAUNCH_PRESS_ID_KEY = 'launchPressId';
const storage = createAsyncStorage('notification-presses');

const listeners = new Set<(id: string) => void>();
/** One press can arrive both as an event and as the initial notification. */
const receivedIds = new Set<string>();
/** The latest press that no listener has received, because the app was still starting. */
let bufferedId: string | null = null;

function flushBufferedPress(): void {
  const id = bufferedId;
  if (id === null || listeners.size === 0) return;
  bufferedId = null;
  for (const listener of listeners) listener(id);
}

function receivePress(id: string): void {
  if (receivedIds.has(id)) return;
  receivedIds.add(id);
  bufferedId = id;
  flushBufferedPress();
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS && detail.notification?.id) receivePress(detail.notification.id);
}

/** Android repeats the launch intent when the app is reopened from Recents, so the handled id is persisted. */
async function receiveLaunchPress(): Promise<void> {
  const id = (await notifee.getInitialNotification())?.notification.id;
  if (!id || id === (await storage.getItem(LAUNCH_PRESS_ID_KEY))) return;
  receivePress(id);
  await storage.setItem(LAUNCH_PRESS_ID_KEY, id);
}

export function subscribeToPress(listener: (id: string) => void): () => void {
  listeners.add(listener);
  // A failed read leaves the app on its first screen.
  receiveLaunchPress().then(flushBufferedPress, flushBufferedPress);
  return () => listeners.delete(listener);
}

// Android delivers background events to a headless task that renders nothing, and Metro's inline requires load a
// module only on first use. Each entry point therefore imports this module for its side effects.
notifee.onBackgroundEvent(async (event) => handleEvent(event));
notifee.onForegroundEvent(handleEvent);
