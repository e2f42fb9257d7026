import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type TimestampTrigger,
  type TriggerNotification,
} from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import type { LocalNotification } from '@/domain/local-notification';
import type { NotificationPermission, Notifier } from '@/platform/notifier';
import { subscribeToPress } from './notification-presses';

const CHANNEL_ID = 'reminders';
const ICON_COLOR = '#087a74';
const HAS_REQUESTED_PERMISSION_KEY = 'hasRequestedPermission';
/** Android 13, the first version with a permission prompt. */
const PERMISSION_PROMPT_API_LEVEL = 33;

const storage = createAsyncStorage('notifier');

/** Notifee parses a title and a body as HTML on Android, and as plain text on iOS. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function createNotification(id: string, title: string, body: string): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // `getPending` returns these unescaped values.
    data: { title, body },
    ios: { sound: 'default' },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: ICON_COLOR,
      pressAction: { id: 'default' },
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      // Android 7 has no channels and reads these two from the notification.
      sound: 'default',
      importance: AndroidImportance.HIGH,
    },
  };
}

function toLocalNotification({ notification, trigger }: TriggerNotification): LocalNotification {
  const { title, body } = notification.data as { title: string; body: string };
  return { id: notification.id!, at: new Date((trigger as TimestampTrigger).timestamp), title, body };
}

async function canUseExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  }
  // Android reports DENIED before the first request too.
  const hasPrompt = Platform.OS === 'android' && Platform.Version >= PERMISSION_PROMPT_API_LEVEL;
  return hasPrompt && (await storage.getItem(HAS_REQUESTED_PERMISSION_KEY)) === null ? 'undetermined' : 'denied';
}

export function createNativeNotifier(): Notifier {
  return {
    async registerChannel(name) {
      await notifee.createChannel({ id: CHANNEL_ID, name, importance: AndroidImportance.HIGH, sound: 'default' });
    },

    async schedule(id, at, title, body) {
      // Without the permission, Notifee drops an exact alarm and reports no error.
      const type = (await canUseExactAlarms())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      if (at.getTime() <= Date.now()) return;
      await notifee.createTriggerNotification(createNotification(id, title, body), {
        type: TriggerType.TIMESTAMP,
        timestamp: at.getTime(),
        alarmManager: { type },
      });
    },

    cancel: (id) => notifee.cancelTriggerNotification(id),
    getPending: async () => (await notifee.getTriggerNotifications()).map(toLocalNotification),
    permission: getPermission,

    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(HAS_REQUESTED_PERMISSION_KEY, 'true');
      return getPermission();
    },

    // `openNotificationSettings` does nothing on iOS.
    openSystemSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
    canUseExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToPress,
  };
}
