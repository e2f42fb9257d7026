import { createStore, type StoreApi } from 'zustand/vanilla';
import { readPlannerState } from '@/database/planner-state';
import { listReminderBlocks } from '@/database/reminders';
import { findObsoleteIds, findUnscheduled, type LocalNotification } from '@/domain/local-notification';
import type { ReminderMessages } from '@/domain/reminder-content';
import { parseReminderId } from '@/domain/reminder-id';
import { listDesiredNotifications } from '@/domain/reminder-plan';
import type { ReminderKind, ReminderSetting } from '@/domain/reminder-settings';
import type { NotificationPermission } from '@/platform/notifier';
import type { StoreDependencies } from './store-dependencies';

export type ReminderState = {
  /** Null until the first sync has read it. */
  permission: NotificationPermission | null;
  canUseExactAlarms: boolean;
  /** Whether the latest sync left a notification unscheduled or uncancelled. The next sync retries it. */
  hasSyncFailed: boolean;
  requestPermission(): Promise<void>;
  updateReminder(kind: ReminderKind, changes: Partial<ReminderSetting>): Promise<void>;
  /** Makes the pending notifications equal the desired ones. Calls run in order, and never reject. */
  syncNotifications(messages: ReminderMessages): Promise<void>;
};

export type ReminderStore = StoreApi<ReminderState>;

export async function createReminderStore(dependencies: StoreDependencies): Promise<ReminderStore> {
  const { services, databaseStore, settingsStore, toastStore } = dependencies;
  const { notifier, clock } = services;
  const { database } = databaseStore.getState();
  let lastSync = Promise.resolve();
  /**
   * The exact-alarm state under which every pending notification was scheduled. It is unknown at launch, because a
   * force stop or a revoked permission deletes Android's alarms and leaves them listed as pending.
   */
  let scheduledWithExactAlarms: boolean | null = null;

  async function readDesiredNotifications(messages: ReminderMessages): Promise<LocalNotification[]> {
    const now = clock.getNow();
    const { dayStartHour, lastBlockSavedAt } = await readPlannerState(database);
    const blocks = await listReminderBlocks(database, now, dayStartHour);
    const settings = settingsStore.getState().settings.reminders;
    return listDesiredNotifications({ now, dayStartHour, settings, blocks, lastBlockSavedAt, messages });
  }

  /** A block's notification is the user's own request, so it prompts for a permission that was never asked for. */
  async function promptForBlockReminders(desired: LocalNotification[], messages: ReminderMessages): Promise<void> {
    const { permission, requestPermission } = store.getState();
    if (permission !== 'undetermined' || !desired.some(({ id }) => parseReminderId(id)?.kind === 'block')) return;
    await requestPermission();
    if (store.getState().permission === 'denied') toastStore.getState().showToast({ message: messages.deniedNotice });
  }

  /** Resolves to whether every call succeeded. One failed call does not stop the others. */
  async function applyNotifications(desired: LocalNotification[]): Promise<boolean> {
    const { canUseExactAlarms } = store.getState();
    const pending = await notifier.getPending();
    const unscheduled = canUseExactAlarms === scheduledWithExactAlarms ? findUnscheduled(pending, desired) : desired;
    let hasSucceeded = true;
    const recordFailure = (): void => {
      hasSucceeded = false;
    };

    for (const id of findObsoleteIds(pending, desired, clock.getNow())) await notifier.cancel(id).catch(recordFailure);
    for (const { id, at, title, body } of unscheduled)
      await notifier.schedule(id, at, title, body).catch(recordFailure);
    if (hasSucceeded) scheduledWithExactAlarms = canUseExactAlarms;
    return hasSucceeded;
  }

  async function runSync(messages: ReminderMessages): Promise<boolean> {
    const [permission, canUseExactAlarms] = await Promise.all([notifier.permission(), notifier.canUseExactAlarms()]);
    store.setState({ permission, canUseExactAlarms });
    await notifier.registerChannel(messages.channelName);
    const desired = await readDesiredNotifications(messages);
    await promptForBlockReminders(desired, messages);
    return applyNotifications(store.getState().permission === 'granted' ? desired : []);
  }

  const store: ReminderStore = createStore<ReminderState>((set) => ({
    permission: null,
    canUseExactAlarms: true,
    hasSyncFailed: false,

    async requestPermission() {
      set({ permission: await notifier.requestPermission() });
    },

    updateReminder: (kind, changes) =>
      settingsStore.getState().updateSettings(({ reminders }) => ({
        reminders: { ...reminders, [kind]: { ...reminders[kind], ...changes } },
      })),

    syncNotifications(messages) {
      lastSync = lastSync.then(async () => {
        const hasSucceeded = await runSync(messages).catch(() => false);
        set({ hasSyncFailed: !hasSucceeded });
      });
      return lastSync;
    },
  }));
  return store;
}
