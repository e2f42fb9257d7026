import type { LocalNotification } from '@/domain/local-notification';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type Notifier = {
  /** Creates or renames the Android channel that `schedule` posts to. Call it before `schedule`. */
  registerChannel(name: string): Promise<void>;
  /** Schedules a one-shot notification, replacing a pending one with the same `id`. A past `at` is skipped. */
  schedule(id: string, at: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** On Android this includes the notifications that are due but not yet delivered. */
  getPending(): Promise<LocalNotification[]>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** False while Android withholds exact alarms. What is scheduled then can arrive up to an hour late. */
  canUseExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Reports each pressed notification once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToPress(listener: (id: string) => void): () => void;
};
