import type { LocalNotification } from '@/domain/local-notification';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type Notifier = {
  /** Schedules a one-shot notification, replacing a pending one with the same `id`. A past `at` is skipped. */
  schedule(id: string, at: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  getPending(): Promise<LocalNotification[]>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Reports each pressed notification once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToPress(listener: (id: string) => void): () => void;
};
