import type { LocalNotification } from '@/domain/local-notification';
import type { Clock } from '@/platform/clock';
import type { NotificationPermission, Notifier } from '@/platform/notifier';

export type NotifierCall =
  | ({ method: 'schedule' } & LocalNotification)
  | { method: 'cancel'; id: string }
  | { method: 'requestPermission' | 'openSystemSettings' | 'openExactAlarmSettings' };

export type FakeNotifier = Notifier & {
  calls: NotifierCall[];
  channelName: string | null;
  setPermission(permission: NotificationPermission): void;
  /** Sets what the user answers when `requestPermission` prompts. The default is `granted`. */
  setPromptResult(permission: NotificationPermission): void;
  setExactAlarmsAllowed(isAllowed: boolean): void;
  /** Makes `schedule` reject while `isFailing` is true. */
  setScheduleFailing(isFailing: boolean): void;
  pressNotification(id: string): void;
};

export function createFakeNotifier(clock: Clock, initialPermission: NotificationPermission): FakeNotifier {
  const calls: NotifierCall[] = [];
  const notificationsById = new Map<string, LocalNotification>();
  const pressListeners = new Set<(id: string) => void>();
  let permission = initialPermission;
  let promptResult: NotificationPermission = 'granted';
  let areExactAlarmsAllowed = true;
  let isScheduleFailing = false;

  return {
    calls,
    channelName: null,
    async registerChannel(name) {
      this.channelName = name;
    },
    async schedule(id, at, title, body) {
      calls.push({ method: 'schedule', id, at, title, body });
      if (isScheduleFailing) throw new Error(`Simulated failure to schedule notification "${id}"`);
      if (at > clock.getNow()) notificationsById.set(id, { id, at, title, body });
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      notificationsById.delete(id);
    },
    async getPending() {
      return [...notificationsById.values()]
        .filter(({ at }) => at > clock.getNow())
        .sort((first, second) => first.at.getTime() - second.at.getTime());
    },
    permission: async () => permission,
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      if (permission === 'undetermined') permission = promptResult;
      return permission;
    },
    async openSystemSettings() {
      calls.push({ method: 'openSystemSettings' });
    },
    canUseExactAlarms: async () => areExactAlarmsAllowed,
    async openExactAlarmSettings() {
      calls.push({ method: 'openExactAlarmSettings' });
    },
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
    setExactAlarmsAllowed(isAllowed) {
      areExactAlarmsAllowed = isAllowed;
    },
    setScheduleFailing(isFailing) {
      isScheduleFailing = isFailing;
    },
    pressNotification(id) {
      for (const listener of pressListeners) listener(id);
    },
  };
}
